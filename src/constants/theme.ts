export const LIGHT_COLORS = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  field: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111111',
  muted: '#5F6672',
  primary: '#CE3818',
  onPrimary: '#FFFFFF',
  tint: '#FFF1EF',
  success: '#15733A',
  successTint: '#DCFCE7',
  warning: '#92500A',
  warningTint: '#FEF3C7',
  danger: '#C81E1E',
  favorite: '#D97706',
  rooster: '#0369A1',
  roosterTint: '#E0F2FE',
  hen: '#BE123C',
  henTint: '#FFE4E6',
  /** Text and icons on a photo or on the brand gradient. */
  onPhoto: '#FFFFFF',
  successOnPhoto: '#6EE7A0',
  /** The dark panel behind text on a photo. */
  photoPanel: '#1A1412',
  /** Coral on an `onPhoto` background, which stays white in the dark theme. */
  brand: '#CE3818',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#141110',
  surface: '#211C1B',
  field: '#2D2725',
  border: '#3A3331',
  text: '#F7F3F1',
  muted: '#B0A6A2',
  primary: '#FF8A6E',
  onPrimary: '#2A0D05',
  tint: '#3A211B',
  success: '#6EE7A0',
  successTint: '#143122',
  warning: '#FBC55B',
  warningTint: '#382A0E',
  danger: '#FF8585',
  favorite: '#F59E0B',
  rooster: '#7DD3FC',
  roosterTint: '#12303F',
  hen: '#FDA4AF',
  henTint: '#421B24',
  onPhoto: LIGHT_COLORS.onPhoto,
  successOnPhoto: LIGHT_COLORS.successOnPhoto,
  photoPanel: '#241E1C',
  brand: LIGHT_COLORS.brand,
};

/** White text has a contrast of 4.5 or more only up to the middle stop. */
export const BRAND_GRADIENT = ['#C22F10', '#D63C1A', '#FF6B4A'] as const;

/** The backgrounds of the icon tiles in settings, in both themes. */
export const TILE_COLORS = {
  coral: '#F2552F',
  blue: '#3B82F6',
  green: '#16A34A',
  amber: '#D97706',
  violet: '#8B5CF6',
  teal: '#0891B2',
  gray: '#6B7280',
  red: '#DC2626',
};

/** The stripes of the swatch beside each suggested plumage color. */
export const PLUMAGE_SWATCHES = {
  white: ['#FFFFFF'],
  black: ['#1C1B1F'],
  red: ['#B5371B'],
  yellow: ['#F2C230'],
  mahogany: ['#5C2416'],
  greenBlack: ['#143D33'],
  grey: ['#9A9A9A'],
  brown: ['#8A5A32'],
  gold: ['#DB9E2A'],
  copper: ['#BC6A33'],
  silver: ['#D3D6DB'],
  blue: ['#74869C'],
  buff: ['#E6C088'],
  barred: ['#1C1B1F', '#FFFFFF', '#1C1B1F', '#FFFFFF', '#1C1B1F'],
  speckled: ['#8A5A32', '#FFFFFF', '#8A5A32', '#1C1B1F', '#8A5A32'],
  mottled: ['#1C1B1F', '#FFFFFF', '#1C1B1F'],
  laced: ['#1C1B1F', '#DB9E2A', '#DB9E2A', '#DB9E2A', '#1C1B1F'],
  pied: ['#FFFFFF', '#1C1B1F'],
  wildType: ['#DB9E2A', '#B5371B', '#143D33'],
  multicolored: ['#B5371B', '#F2C230', '#FFFFFF', '#143D33'],
};

export const FONTS = {
  heading: 'Mitr_500Medium',
  body: 'NotoSansThaiLooped_400Regular',
  strong: 'NotoSansThaiLooped_600SemiBold',
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)' },
};

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 1.6;
