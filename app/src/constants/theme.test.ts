import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme, type Tone } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const BACKGROUND_NAMES = ['page', 'card', 'grouped'] as const;
const TONES = Object.keys(lightTheme.tints) as Tone[];

/** Returns the WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getMinContrast(foreground: string, backgrounds: string[]) {
  const contrasts = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...contrasts);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  const backgrounds = BACKGROUND_NAMES.map((name) => colors[name]);

  test.each(['text', 'textSecondary'] as const)(
    '%s meets AA on every background and tint',
    (name) => {
      const contrast = getMinContrast(colors[name], [...backgrounds, ...Object.values(tints)]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(TONES)('%s text meets AA on every background and on its tint', (tone) => {
    const contrast = getMinContrast(colors[tone], [...backgrounds, tints[tone]]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('onPrimary meets AA on a fill of every tone', () => {
    const fills = TONES.map((tone) => colors[tone]);
    expect(getMinContrast(colors.onPrimary, fills)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the input outline meets AA on a card and on the page', () => {
    const contrast = getMinContrast(colors.inputOutline, [colors.card, colors.page]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
