import { StyleSheet } from 'react-native';
import type { Theme } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCache = new WeakMap<StyleFactory<unknown>, { theme: Theme; styles: unknown }>();

function getCachedStyles<Styles>(createStyles: StyleFactory<Styles>, theme: Theme): Styles {
  const entry = styleCache.get(createStyles);
  if (entry?.theme === theme) return entry.styles as Styles;

  const styles = createStyles(theme);
  styleCache.set(createStyles, { theme, styles });
  return styles;
}

/** Declares a theme-dependent style sheet for `useStyles`. Call it at module level. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: StyleFactory<Styles>,
): StyleFactory<Styles> {
  return (theme) => StyleSheet.create(factory(theme));
}

/** Returns the styles for the current theme. All instances of a component share one object. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getCachedStyles(createStyles, useTheme());
}
