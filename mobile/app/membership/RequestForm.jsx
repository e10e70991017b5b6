import { checkFilled, MEMBERSHIP_NUMBER_LENGTH } from '@fitness-benchmark-tracker/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import FailureNotice from '../../components/FailureNotice';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import TextField from '../../components/TextField';
import { FACILITIES } from '../../data/membership';
import { ME, useMe } from '../../data/me';
import { useApi } from '../../data/api';
import { useAction } from '../../utils/useAction';
import { allValid, checkedBy, useField } from '../../utils/useField';

const NOTICES = {
  rejected: {
    tone: 'warning',
    title: 'Rejected',
    message: 'Your gym could not match that number. Check it and send it again.',
  },
  verified: { message: 'A change needs a new verification. Your history and your division stay.' },
};

const asOptions = ({ facilities }) =>
  facilities.map(({ id, name, city, state }) => ({
    value: id,
    label: name,
    detail: `${city}, ${state}`,
  }));

const RequestForm = ({ onSent }) => {
  const api = useApi();
  const cache = useQueryClient();
  const { user } = useMe();
  const facilities = useQuery({
    queryKey: FACILITIES,
    queryFn: () => api.get('facilities'),
    select: asOptions,
  });
  const home = useField(user.facilityId ?? '', (id) =>
    id ? { value: id } : { problem: 'Choose your home gym.' },
  );
  const number = useField(
    user.membershipNumber ?? '',
    checkedBy((text) => checkFilled(text, 'your membership number')),
  );

  const send = useAction(async () => {
    if (!allValid(home, number)) return;
    await api.post('membership-requests', {
      facilityId: home.value,
      membershipNumber: number.value,
    });
    await cache.invalidateQueries({ queryKey: ME }, { throwOnError: true });
    onSent(cache.getQueryData(ME).user.membershipStatus);
  });

  return (
    <DetailScreen
      eyebrow="Membership"
      title="Your facility"
      summary="A coach at your home gym checks your membership number."
      busy={send.busy}
      footer={facilities.data && <Button label="Request verification" onPress={send.run} />}
    >
      {NOTICES[user.membershipStatus] && <Notice {...NOTICES[user.membershipStatus]} />}
      <FailureNotice error={send.error} title="Not sent" />
      {facilities.data ? (
        <>
          <Select
            label="Facility"
            placeholder="Choose your gym"
            searchLabel="Search by name or city"
            options={facilities.data}
            value={home.text}
            problem={home.input.problem}
            onChange={home.setText}
          />
          <TextField
            label="Membership number"
            hint="It is on your card or key tag"
            maxLength={MEMBERSHIP_NUMBER_LENGTH}
            onSubmitEditing={send.run}
            {...number.input}
          />
        </>
      ) : (
        <Loading query={facilities} />
      )}
    </DetailScreen>
  );
};

export default RequestForm;
