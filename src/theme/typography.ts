import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  JetBrainsMono_600SemiBold,
  SourceSerif4_400Regular,
  SourceSerif4_700Bold,
};

export const FONT_FAMILIES = {
  serif: 'SourceSerif4_400Regular',
  serifBold: 'SourceSerif4_700Bold',
  mono: 'JetBrainsMono_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { serif, serifBold, mono } = FONT_FAMILIES;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: serifBold, fontSize: 32, lineHeight: 42, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: serifBold, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  cardTitle: { fontFamily: serifBold, fontSize: 20, lineHeight: 27 },
  rowTitle: { fontFamily: serifBold, fontSize: 17, lineHeight: 23 },
  sentence: { fontFamily: serif, fontSize: 29, lineHeight: 38 },
  sentenceRow: { fontFamily: serif, fontSize: 17, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  buttonSmall: { fontSize: 13.5, lineHeight: 18, fontWeight: '700' },
  tabLabel: { fontSize: 11.5, lineHeight: 15, fontWeight: '700' },
  value: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: mono, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
