import { useEffect } from 'react';

function clickFocusedOption(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role="radio"], [role="checkbox"], [role="tab"]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Makes Space activate radios, checkboxes and tabs. react-native-web does so only for buttons. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    document.addEventListener('keydown', clickFocusedOption);
    return () => document.removeEventListener('keydown', clickFocusedOption);
  }, []);
}
