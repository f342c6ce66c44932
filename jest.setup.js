require('fast-check').configureGlobal({ seed: 20270110 });

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest-expo installs Expo's UTF-8-only TextDecoder beside Node's Buffer. @exodus/bytes takes Buffer
// as proof of a complete TextDecoder and throws on import. Hermes has no Buffer and is unaffected.
globalThis.TextDecoder = require('node:util').TextDecoder;
