// Only native modules are mocked. Requests and the socket go to a real server, over Node's own network code.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-blob-util', () => require('./blobUtil.cjs'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(async () => [{ error: null }]),
}));
afterAll(() => require('node:fs').rmSync(require('react-native-blob-util').container, { recursive: true, force: true }));

// Without a screen nothing has a size, and a list of no height draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

global.WebSocket = require('ws');
require('react-native').Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
// On a first run, Babel transforms a module of React Native when a screen first uses it, in the middle of a wait.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 40_000 });

// React Navigation's stack causes this warning in every file.
const { warn } = console;
console.warn = (message, ...rest) => /^InteractionManager has been deprecated/.test(message) || warn(message, ...rest);
