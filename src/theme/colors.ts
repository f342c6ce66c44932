export const LIGHT_COLORS = {
  background: '#F4EFE3',
  /** The top of the Player's background gradient. */
  backgroundGlow: '#FFFBF0',
  surface: '#FFFFFF',
  surfaceMuted: '#EBE2CC',
  /** The selected segment of a segmented control. */
  surfaceSelected: '#FFFDF7',
  border: '#E5DCC4',
  /** The lower edge of a raised surface. */
  surfaceShadow: '#E5DCC4',
  textPrimary: '#2D2418',
  textSecondary: '#6E5F47',
  waveformInactive: '#B9AC8F',
  accent: '#D39A26',
  accentShadow: '#96660A',
  onAccent: '#3A2400',
  accentText: '#8B5A00',
  accentContainer: 'rgba(211, 154, 38, 0.16)',
  success: '#2F7466',
  successContainer: 'rgba(47, 116, 102, 0.12)',
  danger: '#B23F3F',
  dangerContainer: 'rgba(178, 63, 63, 0.11)',
  recording: '#6B4BB0',
  recordingContainer: 'rgba(107, 75, 176, 0.12)',
  thumb: '#FFFFFF',
  scrim: 'rgba(28, 22, 12, 0.48)',
  dropShadow: 'rgba(74, 54, 16, 0.14)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#0E0D10',
  backgroundGlow: '#2B2415',
  surface: '#1A1A24',
  surfaceMuted: 'rgba(255, 255, 255, 0.07)',
  surfaceSelected: 'rgba(255, 255, 255, 0.14)',
  border: 'rgba(255, 255, 255, 0.1)',
  surfaceShadow: '#2B2B35',
  textPrimary: '#F3EEE4',
  textSecondary: '#ABA7A2',
  waveformInactive: '#55535D',
  accent: '#FFD166',
  accentShadow: '#C08F21',
  onAccent: '#3A2400',
  accentText: '#FFD166',
  accentContainer: 'rgba(255, 209, 102, 0.15)',
  success: '#5FC4AE',
  successContainer: 'rgba(95, 196, 174, 0.15)',
  danger: '#EF8A8A',
  dangerContainer: 'rgba(239, 138, 138, 0.16)',
  recording: '#C5B1F0',
  recordingContainer: 'rgba(150, 110, 240, 0.2)',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  dropShadow: 'rgba(0, 0, 0, 0.5)',
};
