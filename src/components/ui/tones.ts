import type { ColorName } from '../../theme/colors';

/** Pairs of a tinted background and a foreground that is legible on it. */
export const TONES = {
  accent: { background: 'accentContainer', foreground: 'accentText' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  success: { background: 'successContainer', foreground: 'success' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  recording: { background: 'recordingContainer', foreground: 'recording' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
