import { setStorageFailure, storedValues } from './fake-async-storage';
import { resetStores } from './store-registry';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fake-async-storage').fakeAsyncStorage,
);
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { registerStore } = require('./store-registry');
  return {
    ...zustand,
    create: (createState: unknown) => registerStore(zustand.create(createState)),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 110 }),
}));

beforeEach(() => {
  storedValues.clear();
  setStorageFailure(null);
  resetStores();
});
