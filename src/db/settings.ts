import { z } from 'zod';

import { LANGUAGES } from '@/utils/language';

import type { Collection } from './storage/recordCodec';

export const ALERT_KINDS = [
  'dayBefore',
  'hourBefore',
  'tenMinBefore',
  'totalityStart',
  'totalityEnd',
] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

const MAP_LAYERS = [
  'skyline',
  'durationContours',
  'obscurationContours',
  'timeMarks',
  'savedPlaces',
] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const THEME_SETTINGS = ['system', 'dark', 'light'] as const;

const settingsSchema = z.object({
  alertKinds: z.array(z.enum(ALERT_KINDS)),
  use24h: z.boolean(),
  language: z.enum(LANGUAGE_SETTINGS),
  theme: z.enum(THEME_SETTINGS),
  isVoiceEnabled: z.boolean(),
  analyticsEnabled: z.boolean(),
  hasCompletedFirstLaunch: z.boolean(),
  installId: z.string(),
  /** Stored here and not on each place, so that one write changes the primary place. */
  primaryPlaceId: z.string().nullable(),
  /** Release 1.0 did not store it. */
  hiddenMapLayers: z.array(z.enum(MAP_LAYERS)).default([]),
  /** The eclipse for which the user confirmed checking their filters. Release 1.0 stored none. */
  checkedFilterEclipseId: z.string().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_RECORD_ID = 'current';

export const settingsCollection: Collection<Settings> = {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
};

export function createDefaultSettings(installId: string): Settings {
  return {
    alertKinds: [...ALERT_KINDS],
    use24h: true,
    language: 'system',
    theme: 'system',
    isVoiceEnabled: true,
    analyticsEnabled: true,
    hasCompletedFirstLaunch: false,
    installId,
    primaryPlaceId: null,
    hiddenMapLayers: [],
    checkedFilterEclipseId: null,
  };
}
