// Stand-ins for the native modules whose Jest mocks are missing or return nothing.

jest.mock('~/global.css', () => ({}));

jest.mock('expo/src/launch/registerRootComponent', () => jest.fn());

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      version: '1.2.3',
      extra: { backendUrl: 'https://backend.test', hasAndroidMapKey: true },
    },
  },
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ measurementSystem: 'uk' }],
}));

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const Marker = ({ title, ...props }) => <View {...props} accessibilityLabel={title} />;
  return { __esModule: true, default: View, Marker };
});

// Both stores are unreachable for the status, so the tier stays as it was saved.
jest.mock('~/modules/billing', () => {
  const addListener = () => ({ remove() {} });
  const rejectRequest = () => Promise.reject(new Error('The store is unreachable'));
  return {
    ...jest.requireActual('~/modules/billing'),
    loadStoreKit: () => ({
      addListener,
      getCurrentEntitlements: rejectRequest,
      getProduct: async () => ({ displayPrice: '£2.99', period: { unit: 'month', count: 1 } }),
    }),
    loadPlayBilling: () => ({
      addListener,
      getPurchases: rejectRequest,
      getOffers: async () => [
        { pricingPhases: [{ formattedPrice: '£2.49', billingPeriod: 'P1M' }] },
      ],
    }),
  };
});

// The picker requires Android's dialog modules as it is imported.
Object.assign(jest.requireActual('react-native').NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
