import { describe, expect, test } from 'vitest';
import { sizes } from '../../constants/theme';
import { getToastBounds } from './toastBounds';

const UNDO_TOAST = {
  message: 'Paper deleted',
  buttonCount: 2,
  headerType: 'withBackButton',
  fontScale: 1,
} as const;

describe('getToastBounds', () => {
  test("fits between a phone header's Back button and its two actions", () => {
    const { left, width } = getToastBounds({ ...UNDO_TOAST, windowWidth: 390 });

    expect(left).toBeGreaterThanOrEqual(52);
    expect(left + width).toBeLessThanOrEqual(290);
  });

  test('covers a left-aligned title from its start', () => {
    const { left } = getToastBounds({
      ...UNDO_TOAST,
      headerType: 'withoutBackButton',
      windowWidth: 390,
    });

    expect(left).toBe(8);
  });

  test("is below a phone header's search field", () => {
    const { top } = getToastBounds({
      ...UNDO_TOAST,
      headerType: 'withSearchField',
      windowWidth: 390,
    });

    expect(top).toBeGreaterThanOrEqual(sizes.headerHeight);
  });

  test('is centered on a screen without a header', () => {
    const { left, width } = getToastBounds({
      ...UNDO_TOAST,
      headerType: 'none',
      windowWidth: 1440,
    });

    expect(left + width / 2).toBe(720);
  });

  test('stays within the sidebar in the wide layout', () => {
    const { left, width } = getToastBounds({ ...UNDO_TOAST, windowWidth: 1440 });

    expect(left + width).toBeLessThanOrEqual(sizes.sidebarWidth);
  });

  test("extends a long message to the window's margin without covering Back", () => {
    const message = 'x'.repeat(200);

    const bounds = getToastBounds({ ...UNDO_TOAST, message, windowWidth: 320 });

    expect(bounds).toEqual({ left: 56, width: 256 });
  });

  test('widens for large text', () => {
    const defaultBounds = getToastBounds({ ...UNDO_TOAST, windowWidth: 390 });
    const scaledBounds = getToastBounds({ ...UNDO_TOAST, windowWidth: 390, fontScale: 2 });

    expect(scaledBounds.width).toBeGreaterThan(defaultBounds.width);
  });
});
