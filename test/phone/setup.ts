import { afterEach, jest } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// The library's own mock: its provider renders nothing until native code reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, Babel compiles a lazily imported screen while a query waits for it.
configure({ asyncUtilTimeout: 60_000 });

// The library's own hook first yields to timers, which would update the app outside `act`.
afterEach(cleanupAsync);
