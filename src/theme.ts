const ochre = {
  50: '#f5ede0',
  100: '#e8d4b8',
  200: '#d4b88a',
  300: '#c09c5c',
  400: '#ac802e',
  500: '#8b6419',
  600: '#6d4e14',
  700: '#4f380f',
  800: '#31220a',
  900: '#130c05',
};
const gold = '#f0bb14';
const white = '#ffffff';

export const lightColors = {
  background: white,
  surface: ochre[50],
  surfaceStrong: ochre[100],
  header: ochre[200],
  badge: ochre[200],
  border: ochre[400],
  primary: ochre[500],
  /** Content on a primary, correct or wrong fill. */
  onFill: white,
  text: ochre[800],
  textSecondary: ochre[600],
  correct: '#1a6b1a',
  wrong: '#990000',
  /** For graphics only: its contrast is too low for text. */
  warning: '#cc6600',
  chart: ochre[400],
  switchThumb: white,
  scrim: '#130c05b8',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: ochre[900],
  surface: ochre[800],
  surfaceStrong: ochre[700],
  header: ochre[800],
  badge: ochre[600],
  primary: gold,
  onFill: ochre[900],
  text: ochre[50],
  textSecondary: ochre[200],
  correct: '#86d086',
  wrong: '#ff9c8f',
  warning: '#ff9a3d',
  chart: ochre[300],
};

/** The keys under which `useAppFonts` registers the font files. */
export const fonts = {
  title: 'Fraunces_600SemiBold',
  regular: 'SourceSans3_400Regular',
  italic: 'SourceSans3_400Regular_Italic',
  semiBold: 'SourceSans3_600SemiBold',
};

export const typography = {
  figure: { fontFamily: fonts.title, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.title, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.title, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: fonts.title, fontSize: 18, lineHeight: 24 },
  screenTitle: { fontFamily: fonts.title, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  scientific: { fontFamily: fonts.italic, fontSize: 14, lineHeight: 19 },
};

/** Titles are large already, so they follow the system font size only this far. Other text has no limit. */
export const maxFontScales: Partial<Record<string, number>> = {
  figure: 1.3,
  display: 1.4,
  title: 1.6,
  heading: 1.8,
  screenTitle: 1.25,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };
export const radii = { chip: 8, button: 12, card: 16, pill: 999 };
export const sizes = { touchTarget: 48, thumbnail: 56, narrowContent: 640, wideContent: 1040 };
export const opacities = { pressed: 0.65, disabled: 0.45 };

/** Keeps lines readable on tablets. */
export const centeredContent = { width: '100%', maxWidth: sizes.narrowContent, alignSelf: 'center' } as const;
