import RecordBanner from './RecordBanner';
import { useLoadUnit } from '../../data/units';
import { useBanners } from '../../data/banners';

const NewRecords = ({ movementId }) => {
  const loadUnit = useLoadUnit();
  const {
    banners: [newest, ...others],
    dismiss,
  } = useBanners(movementId);
  if (!newest) return null;
  return (
    <RecordBanner
      key={`${newest.scoreId} ${newest.value}`}
      banner={newest}
      others={others}
      loadUnit={loadUnit}
      onDismiss={dismiss}
    />
  );
};

export default NewRecords;
