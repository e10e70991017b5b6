import RecordBanner from '../../components/RecordBanner';
import { usePreferences } from '../../context/PreferencesContext';
import { useBanners } from './useScoreCache';

const NewRecords = ({ movementId }) => {
  const { loadUnit } = usePreferences();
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
