/** Hero cards are the same dark blue in both themes. */
const heroColors = {
  hero: '#0D3B73',
  heroTint: '#3A6EAE',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D6E6FB',
};

const lightColors = {
  ...heroColors,
  background: '#F4F6F9',
  card: '#FFFFFF',
  text: '#16212E',
  textSecondary: '#566373',
  border: '#DFE5EC',
  outline: '#8391A2',
  primary: '#1767C6',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F0FC',
  accent: '#8A5300',
  accentTint: '#FFF3DA',
  highlight: '#F6B23C',
  success: '#1A7548',
  successTint: '#E2F4EA',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FCEBE9',
  banner: '#16212E',
  onBanner: '#FFFFFF',
  bannerAction: '#A7CAF6',
  scrim: 'rgba(11, 20, 33, 0.6)',
  shadow: 'rgba(22, 33, 46, 0.07)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...heroColors,
  background: '#111418',
  card: '#1C2128',
  text: '#E8ECF1',
  textSecondary: '#A3AEBB',
  border: '#303944',
  outline: '#6B7888',
  primary: '#7DB4F7',
  onPrimary: '#06213F',
  primaryTint: '#1D3350',
  accent: '#F8C56A',
  accentTint: '#3A2D13',
  highlight: '#F6B23C',
  success: '#6FD19C',
  successTint: '#173626',
  danger: '#FF9C94',
  onDanger: '#410B07',
  dangerTint: '#3F2120',
  banner: '#303944',
  onBanner: '#FFFFFF',
  bannerAction: '#A7CAF6',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  transparent: 'transparent',
};

export const COLORS = {light: lightColors, dark: darkColors};

export type ColorScheme = keyof typeof COLORS;

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  primary: {foreground: 'primary', background: 'primaryTint'},
  accent: {foreground: 'accent', background: 'accentTint'},
  success: {foreground: 'success', background: 'successTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  neutral: {foreground: 'textSecondary', background: 'background'},
} as const;

export type Tone = keyof typeof TONES;

/** Stone colours are listed from the bottom of the stack to the top. */
const lightArtwork = {
  skyTop: '#CFE3FB',
  skyMiddle: '#E7EAE7',
  skyHorizon: '#FFF0D3',
  cloud: 'rgba(255, 255, 255, 0.85)',
  star: '#FFF3DA',
  hillBack: '#B5D2F6',
  hillMiddle: '#8ABBF4',
  hillFront: '#4C94E8',
  grass: '#15549F',
  stones: ['#0D3B73', '#15549F', '#1F6FCF', '#4C94E8', '#8ABBF4', '#F6B23C'],
  stoneOutline: '#7FA3CF',
  stoneHighlight: 'rgba(255, 255, 255, 0.3)',
  stoneShadow: 'rgba(13, 59, 115, 0.22)',
  heroStones: [
    '#FFFFFF',
    '#E0ECFC',
    '#C4DCF9',
    '#A7CAF6',
    '#8ABBF4',
    '#F6B23C',
  ],
  heroHalo: '#8ABBF4',
  heroHillBack: '#124A8E',
  heroHillFront: '#15549F',
  logoBackground: '#15549F',
  logoStones: ['#FFFFFF', '#A7CAF6', '#F6B23C'],
  trophyShade: '#E0961A',
  backdrop: lightColors.accentTint,
};

export type ArtworkColors = typeof lightArtwork;

const darkArtwork: ArtworkColors = {
  ...lightArtwork,
  skyTop: '#0F1D3D',
  skyMiddle: '#3A3763',
  skyHorizon: '#B9705A',
  cloud: 'rgba(255, 255, 255, 0.12)',
  hillBack: '#34477C',
  hillMiddle: '#243A6B',
  hillFront: '#172B52',
  grass: '#4C7BBE',
  stones: ['#3B7FD4', '#5C9CEA', '#8ABBF4', '#B5D2F6', '#E0ECFC', '#F6B23C'],
  stoneOutline: '#9DB8DB',
  stoneShadow: 'rgba(0, 0, 0, 0.3)',
  backdrop: darkColors.primaryTint,
};

export const ARTWORK_COLORS = {light: lightArtwork, dark: darkArtwork};

/** PostScript names. Each weight is its own family, so never set `fontWeight`. */
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  serif: 'Fraunces-SemiBold',
};

export const TYPE_SCALE = {
  numeral: {fontFamily: FONTS.serif, fontSize: 56, lineHeight: 62},
  display: {fontFamily: FONTS.serif, fontSize: 34, lineHeight: 40},
  title: {fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36},
  heading: {fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28},
  subheading: {fontFamily: FONTS.serif, fontSize: 19, lineHeight: 25},
  lesson: {fontFamily: FONTS.regular, fontSize: 18, lineHeight: 28},
  headline: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22},
  option: {fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  value: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  action: {fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19},
  footnote: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  tag: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 2;

export const RADII = {
  field: '12px',
  button: '14px',
  card: '16px',
  hero: '20px',
  sheet: '28px',
};

export const MAX_CONTENT_WIDTH = 600;
