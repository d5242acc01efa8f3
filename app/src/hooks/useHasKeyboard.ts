import { useDevice } from '../context/DeviceContext';

/** Returns false where focusing a text field would open an on-screen keyboard. */
export function useHasKeyboard(): boolean {
  return useDevice().keyboard?.isLikelyAttached() ?? false;
}
