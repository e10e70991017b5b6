// The icon package reaches the app as a bundled asset, which also works in Expo Go and on the web.
// Its native half only copies the same 1.3 MB font in a second time, so it is left unlinked.
module.exports = {
  dependencies: {
    '@react-native-vector-icons/material-design-icons': { platforms: { android: null, ios: null } },
  },
};
