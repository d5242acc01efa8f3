import { useEffect } from 'react';

const GROUP_SELECTOR = '[role="radiogroup"], [role="tablist"]';
const OPTION_SELECTOR = '[role="radio"], [role="tab"]';
const ARROW_KEY_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function isOption(target: EventTarget | null): target is HTMLElement {
  return target instanceof HTMLElement && target.matches(OPTION_SELECTOR);
}

/** Left and Right on a radio or tab take precedence over a screen's shortcuts. */
export function isOptionNavigation({ key, target }: KeyboardEvent): boolean {
  return (key === 'ArrowLeft' || key === 'ArrowRight') && isOption(target);
}

function clickFocusedOption(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches(`${OPTION_SELECTOR}, [role="checkbox"]`)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Does not select the option, because in a picker such as "Move to" selecting also submits. */
function focusAdjacentOption(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey } = event;
  const offset = ARROW_KEY_OFFSETS[key];
  if (offset === undefined || altKey || ctrlKey || metaKey || !isOption(target)) return;
  const group = target.closest(GROUP_SELECTOR);
  if (!group) return;
  const options = Array.from(group.querySelectorAll<HTMLElement>(OPTION_SELECTOR)).filter(
    (option) => option.tabIndex === 0,
  );
  event.preventDefault();
  options.at((options.indexOf(target) + offset) % options.length)?.focus();
}

/**
 * Adds the keys that react-native-web omits: Space activates radios, checkboxes and tabs, and the
 * arrow keys move the focus within a radio group or tab list.
 */
export function useOptionKeys(): void {
  useEffect(() => {
    document.addEventListener('keydown', clickFocusedOption);
    document.addEventListener('keydown', focusAdjacentOption);
    return () => {
      document.removeEventListener('keydown', clickFocusedOption);
      document.removeEventListener('keydown', focusAdjacentOption);
    };
  }, []);
}
