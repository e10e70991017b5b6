import DetailScreen from '../../components/DetailScreen';
import { useRefreshControls } from '../../components/useRefreshControls';
import { useRefresh } from '../../data/me';

/** A page of what others change meanwhile, so it can be refreshed by a pull or a button. */
const StaffScreen = (props) => <DetailScreen {...useRefreshControls(useRefresh())} {...props} />;

export default StaffScreen;
