import { isVerified } from '@fitness-benchmark-tracker/rules';
import { useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../data/me';
import CancelRequest from './CancelRequest';
import RequestForm from './RequestForm';

const Facility = ({ navigation }) => {
  const { user, facility } = useMe();
  const [isEditing, setEditing] = useState(false);
  const isIn = isVerified(user);
  const wasIn = useRef(isIn);

  // On approval, back to the tabs, which then ask for a division.
  useEffect(() => {
    if (isIn && !wasIn.current) navigation.goBack();
    wasIn.current = isIn;
  }, [isIn, navigation]);

  if (isEditing || user.membershipStatus !== 'pending') {
    return <RequestForm onSent={() => setEditing(false)} />;
  }
  return (
    <DetailScreen eyebrow="Membership" title="Your facility">
      <EmptyState
        icon="clock-outline"
        title="Pending"
        message={`A coach at ${facility.name} will check ${user.membershipNumber ? `number ${user.membershipNumber}` : 'your membership'}. This screen moves on by itself.`}
      >
        <Button
          label="Learn the movements"
          onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        />
        <Button kind="quiet" label="Correct my request" onPress={() => setEditing(true)} />
      </EmptyState>
      <CancelRequest key={user.facilityId} />
    </DetailScreen>
  );
};

export default Facility;
