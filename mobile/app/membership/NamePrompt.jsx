import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { usePreferences } from '../../context/PreferencesContext';
import { useMe } from '../../data/me';

/** Asks an account with no name for one, until either answer is tapped on this phone. */
const NamePrompt = () => {
  const navigation = useNavigation();
  const { user } = useMe();
  const { wasAskedForName, prefer } = usePreferences();
  if (user.name || !user.facilityId || wasAskedForName) return null;

  const dismiss = () => prefer({ wasAskedForName: true });
  const accept = () => {
    dismiss();
    navigation.navigate('Name');
  };
  return (
    <Notice
      icon="card-account-details-outline"
      title="What should your coaches call you?"
      message="They see your division, goals and visible scores under your email until you add a name. Habits, water and health stay private."
      actions={[
        { label: 'Add my name', onPress: accept },
        { label: 'No thanks', onPress: dismiss },
      ]}
    />
  );
};

export default NamePrompt;
