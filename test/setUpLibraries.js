// React captures a stack for each element, and Jest raises this limit from V8's 10 frames to 100.
Error.stackTraceLimit = 15;

// Each replacement here is the test code that the library itself ships.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Loads the real library with no global Buffer, as on a phone. With one, it would take Expo's
// UTF-8-only TextDecoder for Node's and throw.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = global;
  delete global.Buffer;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  global.Buffer = Buffer;
  return library;
});
