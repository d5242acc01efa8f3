import type { HardwareKeyboard, KeyListener, KeyPress } from '../keyboard';
import { isOptionNavigation } from './optionKeys';

const TEXT_FIELD_SELECTOR = 'input:not([type="checkbox"]), textarea, select';

let listeners: KeyListener[] = [];

function isBrowserCommand(event: KeyboardEvent): boolean {
  // Some layouts type "/" or "?" with AltGr, which Windows reports as Control+Alt.
  return (event.ctrlKey || event.metaKey || event.altKey) && !event.getModifierState('AltGraph');
}

function toKeyPress({ key, shiftKey, repeat, target }: KeyboardEvent): KeyPress {
  return {
    key: shiftKey && key.length > 1 ? `Shift+${key}` : key,
    isInTextField: target instanceof Element && target.matches(TEXT_FIELD_SELECTOR),
    isRepeat: repeat,
  };
}

function dispatchKeyPress(event: KeyboardEvent): void {
  if (event.isComposing || isBrowserCommand(event) || isOptionNavigation(event)) return;
  if (document.querySelector('[aria-modal="true"]')) return;
  const keyPress = toKeyPress(event);
  if (listeners.some((listener) => listener(keyPress))) {
    event.preventDefault();
    event.stopPropagation();
  }
}

export const keyboard: HardwareKeyboard = {
  // Browsers do not report keyboards; a mouse or trackpad usually comes with one.
  isLikelyAttached: () => matchMedia('(pointer: fine)').matches,
  subscribe(listener) {
    listeners = [listener, ...listeners];
    // The capture phase, because react-native-web's TextInput stops key events from bubbling.
    window.addEventListener('keydown', dispatchKeyPress, { capture: true });
    return () => {
      listeners = listeners.filter((candidate) => candidate !== listener);
      if (listeners.length === 0) {
        window.removeEventListener('keydown', dispatchKeyPress, { capture: true });
      }
    };
  },
};
