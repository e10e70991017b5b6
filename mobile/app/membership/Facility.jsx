import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../context/MeContext';
import RequestForm from './RequestForm';

const Facility = ({ navigation }) => {
  const { user, facility } = useMe();
  const status = user.membershipStatus;
  const [isEditing, setEditing] = useState(status !== 'pending');

  // Back to the tabs, which then ask for a division.
  useEffect(() => {
    if (status === 'verified' && !isEditing) navigation.goBack();
  }, [status, isEditing, navigation]);

  if (isEditing || status === 'rejected') return <RequestForm onSent={() => setEditing(false)} />;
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
