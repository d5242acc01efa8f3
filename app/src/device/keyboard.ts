export interface KeyPress {
  /** A `KeyboardEvent.key` value. A non-character key has the prefix "Shift+" when Shift is down. */
  key: string;
  isInTextField: boolean;
  isRepeat: boolean;
}

/** Returns true if it handled `keyPress`, which cancels the default action and other listeners. */
export type KeyListener = (keyPress: KeyPress) => boolean;

export interface HardwareKeyboard {
  isLikelyAttached(): boolean;
  /** The newest listener runs first. No listener runs while a modal is open. */
  subscribe(listener: KeyListener): () => void;
}
