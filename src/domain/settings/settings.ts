import { z } from 'zod';

import { snapToRange, type NumericRange } from '../numericRange';
import {
  DEFAULT_PRACTICE_SETTINGS as DEFAULTS,
  INTERVAL_SEC_RANGE,
  LOOP_COUNT_RANGE,
  PLAYBACK_MODES,
  SPEED_RANGE,
  TEXT_VISIBILITIES,
} from '../playback/practiceSettings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'zh-Hans', 'ja', 'es'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

function createRangeSchema(range: NumericRange, defaultValue: number): z.ZodType<number> {
  return z
    .number()
    .min(range.minimum)
    .max(range.maximum)
    .transform((value) => snapToRange(value, range))
    .catch(defaultValue);
}

const settingsSchema = z.object({
  practiceDefaults: z
    .object({
      mode: z.enum(PLAYBACK_MODES).catch(DEFAULTS.mode),
      speed: createRangeSchema(SPEED_RANGE, DEFAULTS.speed),
      intervalSec: createRangeSchema(INTERVAL_SEC_RANGE, DEFAULTS.intervalSec),
      loopCount: createRangeSchema(LOOP_COUNT_RANGE, DEFAULTS.loopCount),
      matchSentenceLength: z.boolean().catch(DEFAULTS.matchSentenceLength),
      handsFreeLoop: z.boolean().catch(DEFAULTS.handsFreeLoop),
      skipSilence: z.boolean().catch(DEFAULTS.skipSilence),
      textVisibility: z.enum(TEXT_VISIBILITIES).catch(DEFAULTS.textVisibility),
    })
    .catch(DEFAULTS),
  playNextLesson: z.boolean().catch(true),
  appearance: z.enum(APPEARANCES).catch('system'),
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  hasSeenGestureHint: z.boolean().catch(false),
  hasSeenNotificationNotice: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = (typeof LANGUAGES)[number];

/** Each missing or invalid field of `json` takes its default; the other fields are kept. */
export function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return settingsSchema.parse({});
  }
}

/** `deviceLanguageCodes` are ISO 639 codes in the user's order of preference. */
export function resolveLanguage(
  preference: Settings['language'],
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language.split('-')[0] === code),
  );
  return supportedLanguages[0] ?? 'en';
}
