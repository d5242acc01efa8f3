import { useDoublePressCheck } from '@drawerful/app/src/hooks/useDoublePressCheck';
import { afterEach, expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [200, true],
  [600, false],
])('a press %i ms after the first is a double press: %s', (intervalMs, expected) => {
  jest.useFakeTimers();
  const checkDoublePress = renderHook(useDoublePressCheck).result.current;
  checkDoublePress();

  jest.advanceTimersByTime(intervalMs);

  expect(checkDoublePress()).toBe(expected);
});
