// Each library's own replacement for its native views. No service is replaced here.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Gives FlashList the size of a viewport, which no native view reports here.
jest.requireActual('@shopify/flash-list/jestSetup');

// wagmi-charts passes dependency arrays, for its web build, to hooks that ignore them on a phone.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).includes('Dependencies should only be used on the web')) {
    printWarning(...parts);
  }
};
