import { Platform } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const corner = { s: 8, m: 12, l: 16, xl: 22, pill: 100 };
export const TOUCH_SIZE = 44;
export const PAGE_WIDTH = 560;

export const face = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Phones scale text by themselves. A browser scales only what is given in rem. */
export const scalable = (size) => (Platform.OS === 'web' ? `${size / 16}rem` : size);

// Text in a fixed shape (a ring, the tab bar) follows the system's size only this far. So does
// text that is large already, whose words would otherwise break across lines.
export const CAPPED_SCALE = 1.2;

const capitals = { textTransform: 'uppercase', letterSpacing: 0.8 };
const figures = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  largeTitle: { size: 32, fontFamily: face.bold, letterSpacing: -0.6 },
  title: { size: 26, fontFamily: face.bold, letterSpacing: -0.4 },
  heading: { size: 20, fontFamily: face.bold },
  headline: { size: 16, fontFamily: face.semibold },
  button: { size: 16, fontFamily: face.bold },
  body: { size: 15, line: 22, fontFamily: face.regular },
  strong: { size: 14, fontFamily: face.semibold },
  note: { size: 13, line: 18, fontFamily: face.regular },
  group: { size: 13, fontFamily: face.bold, ...capitals },
  eyebrow: { size: 12, fontFamily: face.semibold, ...capitals },
  pill: { size: 12, fontFamily: face.bold, ...figures },
  label: { size: 11, fontFamily: face.semibold, ...capitals, letterSpacing: 0.4 },
  small: { size: 11, fontFamily: face.medium },
  hero: { size: 30, fontFamily: face.bold, ...figures },
  figure: { size: 18, fontFamily: face.bold, ...figures },
};

const fills = { button: '#0A6FDB', destructive: '#D70015', onFill: '#FFFFFF' };

export const darkTheme = {
  isDark: true,
  ...fills,
  canvas: '#1C1C1E',
  card: '#2C2C2E',
  raised: '#3A3A3C',
  text: '#FFFFFF',
  secondary: '#B4B4BA',
  accent: '#6CB6FF',
  success: '#30D158',
  warning: '#FF9F0A',
  danger: '#FF8F87',
  well: '#76768042',
  backdrop: '#000000A6',
  bannerTint: '#0A84FF24',
  tints: {
    accent: '#0A84FF33',
    success: '#30D15824',
    warning: '#FF9F0A1F',
    danger: '#FF453A24',
    secondary: '#76768042',
  },
  heat: ['#0A84FF4D', '#0A84FF80', '#0A84FFBF', '#3D9EFF'],
  cardShadow: undefined,
  floatingShadow: '0 6px 20px #00000066',
};

export const lightTheme = {
  isDark: false,
  ...fills,
  canvas: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#F2F2F7',
  text: '#000000',
  secondary: '#636366',
  accent: '#005EC4',
  success: '#1A7032',
  warning: '#9A4F00',
  danger: '#C4001A',
  well: '#7676801F',
  backdrop: '#00000066',
  bannerTint: '#007AFF17',
  tints: {
    accent: '#007AFF1F',
    success: '#34C7591F',
    warning: '#FF95001F',
    danger: '#FF3B3017',
    secondary: '#7676801F',
  },
  heat: ['#007AFF38', '#007AFF70', '#007AFFB3', '#005EC4'],
  cardShadow: '0 2px 8px #0000000F',
  floatingShadow: '0 6px 20px #00000024',
};
