// This file has no imports, so that Node scripts can read it.

const COMMON_COLORS = {
  accent: '#E8743A',
  textOnAccent: '#14161D',
  textOnImage: '#F4EFE6',
  textSelection: 'rgba(232, 116, 58, 0.35)',
  imageOverlay: 'rgba(20, 22, 29, 0.6)',
  surfaceOnImage: 'rgba(20, 22, 29, 0.92)',
  borderOnImage: 'rgba(244, 239, 230, 0.3)',
  backdrop: 'rgba(8, 9, 12, 0.64)',
  shadow: 'rgba(8, 9, 12, 0.28)',
  switchThumb: '#FFFFFF',
};

export const DARK_COLORS = {
  ...COMMON_COLORS,
  background: '#14161D',
  backgroundTransparent: 'rgba(20, 22, 29, 0)',
  backgroundInset: '#0B0C11',
  backgroundInverse: '#F4EFE6',
  surface: '#1B1E27',
  border: 'rgba(244, 239, 230, 0.08)',
  borderStrong: 'rgba(244, 239, 230, 0.14)',
  text: '#F4EFE6',
  textSecondary: '#B5B2AE',
  textMuted: '#918F8D',
  textAccent: '#F4B68E',
  textInverse: '#14161D',
  textAccentInverse: '#9E4318',
  success: '#8FB07A',
  warning: '#C9A24B',
  danger: '#DD7F8C',
};

export const LIGHT_COLORS = {
  ...COMMON_COLORS,
  background: '#F4EFE6',
  backgroundTransparent: 'rgba(244, 239, 230, 0)',
  backgroundInset: '#E8DFD0',
  backgroundInverse: '#14161D',
  surface: '#FBF8F2',
  border: 'rgba(20, 22, 29, 0.08)',
  borderStrong: 'rgba(20, 22, 29, 0.14)',
  text: '#14161D',
  textSecondary: '#4A4A4D',
  textMuted: '#615F5F',
  textAccent: '#9E4318',
  textInverse: '#F4EFE6',
  textAccentInverse: '#F4B68E',
  success: '#446338',
  warning: '#755A14',
  danger: '#A3374A',
};

/** The colour token for each `tone` of a text or an icon. */
export const TONE_TOKENS = {
  primary: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  accent: 'textAccent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  inverse: 'textInverse',
  accentInverse: 'textAccentInverse',
  onAccent: 'textOnAccent',
  onImage: 'textOnImage',
};

export const KIND_GRADIENTS = {
  film: ['#1B1F3A', '#4F3970', '#C95F6E'],
  book: ['#1F1A14', '#4A3A28', '#B89968'],
  song: ['#1A2A2F', '#2E5D5A', '#88B8A3'],
  link: ['#0F2230', '#1F4A66', '#88BBC7'],
  photo: ['#2A1F1A', '#6B4A38', '#E8AA82'],
  place: ['#1F2A1A', '#3D5A38', '#8FB07A'],
  restaurant: ['#3D2817', '#8B4423', '#D67843'],
};
