import {
  checkFilled,
  isVerified,
  MEMBERSHIP_NUMBER_LENGTH,
  standingOf,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import TextField from '../../components/TextField';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { isMembership, useFacilities, useRequestMembership } from '../../data/membership';
import { allValid, checkedBy, useField } from '../../utils/useField';
import CancelRequest from './CancelRequest';
import NameField, { useNameField } from './NameField';
import { refusalNote } from './standings';
import WhatStaffSee from './WhatStaffSee';

/** The member's own gym is among the options even once it takes no new members. */
const optionsOf = (facilities, own) =>
  [...(own && !facilities.some(({ id }) => id === own.id) ? [own] : []), ...facilities].map(
    ({ id, name, city, state, active }) => ({
      value: id,
      label: name,
      detail: active ? `${city}, ${state}` : 'No longer in the network',
    }),
  );

const RequestForm = ({ onSent }) => {
  const { user, facility } = useMe();
  const facilities = useFacilities();
  const [isWarning, setWarning] = useState(false);
  const name = useNameField(user);
  const home = useField(user.facilityId ?? '', (id) =>
    id ? { value: id } : { problem: 'Choose your home gym.' },
  );
  const number = useField(
    user.membershipNumber ?? '',
    checkedBy((text) => checkFilled(text, 'your membership number')),
  );
  const fields = [name, home, number];
  const isChanged = fields.some((field) => field.isChanged);
  const request = { name: name.value, facilityId: home.value, membershipNumber: number.value };

  const write = useRequestMembership({
    onSaved: () => {
      for (const field of fields) field.reset();
      onSent();
    },
  });
  const send = () => {
    setWarning(false);
    write.run(request);
  };
  const submit = () => {
    if (!allValid(...fields)) return;
    if (isVerified(user) && !isMembership(user, request)) setWarning(true);
    else send();
  };

  const refused = refusalNote(standingOf(user), facility);
  return (
    <DetailScreen
      eyebrow="Membership"
      title="Your facility"
      summary="A coach at your home gym checks your membership number."
      busy={write.busy}
      footer={facilities.data && <Button label="Request verification" onPress={submit} />}
    >
      {refused && <Notice tone="warning" title={refused.title} message={refused.message} />}
      <WriteNotice
        write={write}
        title="Not sent"
        saved={
          isVerified(user) &&
          !isChanged &&
          'You are still verified, so there is nothing to wait for.'
        }
      />
      {facilities.data ? (
        <>
          <NameField field={name} />
          <Select
            label="Facility"
            placeholder="Choose your gym"
            searchLabel="Search by name or city"
            options={optionsOf(facilities.data.facilities, facility)}
            value={home.text}
            problem={home.input.problem}
            checks={home.input.checks}
            onChange={home.setText}
          />
          <TextField
            label="Membership number"
            hint="It is on your card or key tag"
            maxLength={MEMBERSHIP_NUMBER_LENGTH}
            onSubmitEditing={submit}
            {...number.input}
          />
        </>
      ) : (
        <Loading query={facilities} />
      )}
      {standingOf(user) === 'rejected' && <CancelRequest />}
      <WhatStaffSee />
      {isWarning && (
        <ConfirmDialog
          icon="lock-outline"
          title="Your tabs will lock"
          message="Dashboard, Benchmarks and Habits stay locked until a coach verifies the change. Your history and division are kept, and you can cancel while you wait."
          cancelLabel="Not now"
          confirmLabel="Send request"
          onCancel={() => setWarning(false)}
          onConfirm={send}
        />
      )}
      <LeaveGuard when={isChanged} />
    </DetailScreen>
  );
};

export default RequestForm;
