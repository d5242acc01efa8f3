import { useEffect } from 'react';

const CONTROL_SELECTOR = '[role="button"], [role="radio"], [role="link"]';

function setTooltip({ target }: PointerEvent): void {
  if (!(target instanceof Element)) return;
  const control = target.closest<HTMLElement>(CONTROL_SELECTOR);
  if (control?.ariaLabel && control.textContent === '') control.title = control.ariaLabel;
}

/**
 * Shows the accessible name of an icon-only control as the browser's tooltip.
 * react-native-web does not forward the `title` attribute, so it is set on hover.
 */
export function useIconTooltips(): void {
  useEffect(() => {
    document.addEventListener('pointerover', setTooltip);
    return () => document.removeEventListener('pointerover', setTooltip);
  }, []);
}
