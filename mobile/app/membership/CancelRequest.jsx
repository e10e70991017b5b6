import { isVerified } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import Card from '../../components/Card';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { useCancelRequest, useWayBack } from '../../data/membership';

/** Offers the way back to someone who was verified before their request. */
const CancelRequest = () => {
  const back = useWayBack(useMe().user);
  const write = useCancelRequest();
  if (!back)
    return write.status === 'refused' && <WriteNotice write={write} title="Not cancelled" />;

  const { facility, membershipNumber } = back;
  const then = isVerified(back)
    ? 'Your tabs open again at once.'
    : 'A coach there must verify you again.';
  return (
    <Card label="Changed your mind?">
      <AppText>{`Go back to ${facility.name}${membershipNumber ? ` as ${membershipNumber}` : ''}. ${then}`}</AppText>
      <WriteNotice write={write} title="Not cancelled" saved="Change cancelled." />
      {write.status !== 'saved' && (
        <Button
          kind="quiet"
          label="Cancel the change"
          onPress={() => write.run({ facilityId: facility.id, membershipNumber })}
        />
      )}
      {write.busy && <BusyOverlay />}
    </Card>
  );
};

export default CancelRequest;
