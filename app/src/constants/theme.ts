export const spacing = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  headerHeight: 56,
  tabBarHeight: 60,
  floatingButton: 60,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingButtonClearance: 96,
  thumbnail: 80,
  dialogWidth: 340,
  formWidth: 420,
  sheetWidth: 480,
  contentWidth: 720,
  sidebarWidth: 272,
  wideBreakpoint: 900,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;
export type TextVariant = keyof typeof typography;

/** Accent colors. Each has a contrast of 4.5 or more on a card, on the page and on its own tint. */
const lightTones = {
  primary: '#5558F0',
  success: '#0B7C57',
  warning: '#976106',
  error: '#D40B2F',
  info: '#0B63F1',
  neutral: '#5F6C81',
  purple: '#7C3AED',
  pink: '#BE185D',
  orange: '#B93D0B',
  teal: '#0F766E',
  cyan: '#0E7490',
};
export type Tone = keyof typeof lightTones;

const darkTones: Record<Tone, string> = {
  primary: '#9FA3FF',
  success: '#4ADEA4',
  warning: '#F5BC4F',
  error: '#FF8FA0',
  info: '#7DB3FF',
  neutral: '#A3AFC2',
  purple: '#C0A5FF',
  pink: '#F990C6',
  orange: '#FDA567',
  teal: '#4FD8C6',
  cyan: '#5CD3EE',
};

const lightColors = {
  ...lightTones,
  page: '#FAFBFC',
  card: '#FFFFFF',
  grouped: '#EFEFF4',
  border: '#E2E8F0',
  inputOutline: '#8193AB',
  text: '#2D3748',
  textSecondary: '#5F6C81',
  /** Text and icons on a fill of any tone. */
  onPrimary: '#FFFFFF',
  hoverOverlay: 'rgba(45, 55, 72, 0.04)',
  pressedOverlay: 'rgba(45, 55, 72, 0.12)',
  scrim: 'rgba(15, 20, 32, 0.45)',
  brand: '#5558F0',
  paper: '#FFFFFF',
  viewer: '#14171F',
  onViewer: '#FFFFFF',
};
export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  ...darkTones,
  page: '#11141C',
  card: '#1C212D',
  grouped: '#0C0E14',
  border: '#2F3747',
  inputOutline: '#76839A',
  text: '#E8ECF4',
  textSecondary: '#A3AFC2',
  onPrimary: '#12142E',
  hoverOverlay: 'rgba(255, 255, 255, 0.05)',
  pressedOverlay: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  viewer: '#07080C',
};

/** Values for the `boxShadow` style. */
export const shadows = {
  small: '0 2px 3px rgba(0, 0, 0, 0.03)',
  medium: '0 4px 6px rgba(0, 0, 0, 0.06)',
  large: '0 6px 10px rgba(0, 0, 0, 0.08)',
  floating: '0 10px 20px rgba(0, 0, 0, 0.16)',
} as const;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The opaque background that goes behind text or an icon of each tone. */
  tints: Record<Tone, string>;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
  shadows: typeof shadows;
}

const scales = { spacing, radii, sizes, typography, shadows };

export const lightTheme: Theme = {
  ...scales,
  isDark: false,
  colors: lightColors,
  tints: {
    primary: '#F1F2FE',
    success: '#EBF5F2',
    warning: '#F7F2EB',
    error: '#FCEBEE',
    info: '#EBF3FE',
    neutral: '#F2F3F5',
    purple: '#F5EFFE',
    pink: '#FAEDF2',
    orange: '#F9EFEB',
    teal: '#ECF4F3',
    cyan: '#ECF4F6',
  },
};

export const darkTheme: Theme = {
  ...scales,
  isDark: true,
  colors: darkColors,
  tints: {
    primary: '#2E334A',
    success: '#223B3E',
    warning: '#3A3732',
    error: '#3C303D',
    info: '#2A354A',
    neutral: '#2F3542',
    purple: '#33334A',
    pink: '#3B3142',
    orange: '#3C3335',
    teal: '#233B42',
    cyan: '#253A48',
  },
};
