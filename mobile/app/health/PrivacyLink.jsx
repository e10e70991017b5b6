import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { PRIVACY_LINK } from '../../constants/links';

// The launch's link stays on offer for good, and signing in or out builds a new navigator.
let hasReadLaunchLink = false;

const takeLaunchLink = async () => {
  if (hasReadLaunchLink) return null;
  hasReadLaunchLink = true;
  return Linking.getInitialURL().catch(() => null);
};

/** Opens About when Health Connect's privacy link is tapped. It goes in the navigation container. */
const PrivacyLink = () => {
  const navigation = useNavigation();

  useEffect(() => {
    const follow = (url) => url === PRIVACY_LINK && navigation.navigate('About');
    takeLaunchLink().then(follow);
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription?.remove();
  }, [navigation]);

  return null;
};

export default PrivacyLink;
