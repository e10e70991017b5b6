import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { useSetName } from '../../data/membership';
import { haptics } from '../../services/haptics';
import NameField, { useNameField } from './NameField';
import WhatStaffSee from './WhatStaffSee';

const Name = () => {
  const name = useNameField(useMe().user);
  const write = useSetName({
    onSaved: () => {
      name.reset();
      haptics.commit();
    },
  });
  const save = () => name.check() && write.run({ name: name.value });

  return (
    <DetailScreen
      eyebrow="Membership"
      title="Your name"
      busy={write.busy}
      footer={<Button label="Save name" onPress={save} />}
    >
      <NameField field={name} onSubmitEditing={save} />
      <WriteNotice write={write} saved={!name.isChanged && 'Name saved.'} />
      <WhatStaffSee />
      <LeaveGuard when={name.isChanged} />
    </DetailScreen>
  );
};

export default Name;
