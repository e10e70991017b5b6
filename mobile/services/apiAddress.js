import Constants from 'expo-constants';

export const apiAddress = () => {
  const address = Constants.expoConfig?.extra?.apiUrl;
  if (typeof address !== 'string' || !address) {
    throw new Error('This build has no server address. Set API_URL and build the app again.');
  }
  // Passwords and health figures travel to this address.
  if (!__DEV__ && !/^https:\/\//i.test(address)) {
    throw new Error(`A release build needs an https:// API_URL, but it is "${address}".`);
  }
  return address.replace(/\/+$/, '');
};
