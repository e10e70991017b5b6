import { useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../data/me';
import RequestForm from './RequestForm';

const Facility = ({ navigation }) => {
  const { user, facility } = useMe();
  const status = user.membershipStatus;
  const [isEditing, setEditing] = useState(false);
  const lastStatus = useRef(status);

  // On approval, back to the tabs, which then ask for a division.
  useEffect(() => {
    if (lastStatus.current === 'pending' && status === 'verified') navigation.goBack();
    lastStatus.current = status;
  }, [status, navigation]);

  // A verified member who sends their request unchanged has nothing to wait for.
  const afterSending = (newStatus) =>
    newStatus === 'verified' && status === 'verified' ? navigation.goBack() : setEditing(false);

  if (isEditing || status !== 'pending') return <RequestForm onSent={afterSending} />;
  return (
    <DetailScreen eyebrow="Membership" title="Your facility">
      <EmptyState
        icon="clock-outline"
        title="Pending"
        message={`A coach at ${facility.name} will check number ${user.membershipNumber}. This screen moves on by itself.`}
      >
        <Button
          label="Learn the movements"
          onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        />
        <Button kind="quiet" label="Correct my request" onPress={() => setEditing(true)} />
      </EmptyState>
    </DetailScreen>
  );
};

export default Facility;
