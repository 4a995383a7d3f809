import { configure } from '@testing-library/react-native';

// The library's own mock. The real one draws nothing until the phone has reported its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Loaded with no Buffer, as on a phone. With one, it would take Expo's TextDecoder for Node's.
const { Buffer: nodeBuffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

// The dropdown library still uses React Native's own SafeAreaView, which warns in every test file.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...details);
};

// React's development build captures a stack for every element, and Jest's 100 frames are slow.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

// The server is real, so its replies arrive when they will, and cannot be wrapped in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
