// Each fake has `library`, which replaces an Expo package, and controls for a test beside it.

// As in the iOS keychain: an item belongs to a service, and an update keeps its accessibility.
const secrets = new Map();
const itemName = (key, { keychainService = 'app' } = {}) => `${keychainService}/${key}`;
const [WHEN_UNLOCKED, WHEN_UNLOCKED_THIS_DEVICE_ONLY] = [5, 6];

export const fakeSecureStore = {
  reset: () => secrets.clear(),
  values: () => [...secrets.values()].map(({ value }) => value),
  backedUp: () => [...secrets.values()].filter(({ access }) => access === WHEN_UNLOCKED),
  library: {
    __esModule: true,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    getItemAsync: async (key, options) => secrets.get(itemName(key, options))?.value ?? null,
    setItemAsync: async (key, value, options) => {
      const name = itemName(key, options);
      const access = secrets.get(name)?.access ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
      secrets.set(name, { value, access });
    },
    deleteItemAsync: async (key, options) => void secrets.delete(itemName(key, options)),
  },
};

const networkListeners = new Set();
let online = true;
const networkState = () => ({ isConnected: online, isInternetReachable: online });

export const fakeNetwork = {
  reset: () => {
    online = true;
  },
  setOnline: (value) => {
    online = value;
    networkListeners.forEach((listener) => listener(networkState()));
  },
  library: {
    getNetworkStateAsync: async () => networkState(),
    addNetworkStateListener: (listener) => {
      networkListeners.add(listener);
      return { remove: () => networkListeners.delete(listener) };
    },
  },
};

const scheduled = new Map();
let permission;
let handler = null;

export const fakeNotifications = {
  reset: () => {
    scheduled.clear();
    fakeNotifications.setPermission('undetermined');
  },
  setPermission: (status, overrides) => {
    const granted = status === 'granted';
    permission = { status, granted, canAskAgain: status !== 'denied', ...overrides };
  },
  scheduled: () => [...scheduled.values()],
  /** Whether one that falls due with the app open is shown. With no handler, the library drops it. */
  showsInOpenApp: async (request) =>
    Boolean((await handler?.handleNotification({ request }))?.shouldShowBanner),
  library: {
    __esModule: true,
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
    setNotificationHandler: (given) => {
      handler = given;
    },
    getPermissionsAsync: async () => permission,
    // The member says yes whenever the system still lets the app ask.
    requestPermissionsAsync: async () => {
      if (permission.canAskAgain) fakeNotifications.setPermission('granted');
      return permission;
    },
    setNotificationChannelAsync: async () => null,
    scheduleNotificationAsync: async (request) => {
      scheduled.set(request.identifier, request);
      return request.identifier;
    },
    getAllScheduledNotificationsAsync: async () => fakeNotifications.scheduled(),
    cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  },
};

// React Native's own mocks only record who listens.
const emit = ({ addEventListener: { mock } }, name, event) =>
  mock.calls
    .filter(
      ([wanted], index) => wanted === name && !mock.results[index].value.remove.mock.calls.length,
    )
    .forEach(([, listener]) => listener(event));

export const returnToApp = () => emit(require('react-native').AppState, 'change', 'active');

export const openByLink = (url) => emit(require('react-native').Linking, 'url', { url });
