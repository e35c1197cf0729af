import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18nByLanguage, resolveLanguage } from '@/services/i18n/i18n';

import type { Alert } from './alertScheduler';

/** The sound of an existing channel cannot be changed, so the alarm sound needs its own channel. */
const CHANNEL_IDS = { general: 'eclipseAlerts', alarm: 'filterAlarm' };

/** The test alert lets the user hear the alert that matters for safety. */
const ALARM_KINDS: Alert['kind'][] = ['totalityEnd', 'filterReminder', 'test'];

type ChannelName = keyof typeof CHANNEL_IDS;

export function getChannelId(kind: Alert['kind']): string {
  return CHANNEL_IDS[ALARM_KINDS.includes(kind) ? 'alarm' : 'general'];
}

/**
 * Creates Android's channels and resolves to them with the user's changes, which creation keeps.
 * iOS has no channels.
 */
export async function ensureChannels(): Promise<
  Record<ChannelName, Notifications.NotificationChannel | null>
> {
  if (Platform.OS !== 'android') return { general: null, alarm: null };
  // The names appear in the system's settings, so they are in the system's language.
  const i18n = i18nByLanguage[resolveLanguage('system', getLocales())];
  const options = { importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
  return {
    general: await Notifications.setNotificationChannelAsync(CHANNEL_IDS.general, {
      ...options,
      name: i18n.t('alerts.channel.general'),
    }),
    alarm: await Notifications.setNotificationChannelAsync(CHANNEL_IDS.alarm, {
      ...options,
      name: i18n.t('alerts.channel.alarm'),
      // The alarm volume is independent of the ringer's silent and vibrate modes.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    }),
  };
}
