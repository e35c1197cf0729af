import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import {
  type Alert,
  type AlertScheduler,
  alertSchema,
  type AlertTarget,
  type SoundStatus,
  type SystemSettingsPage,
} from './alertScheduler';
import { ensureChannels, getChannelId } from './expoAlertChannels';
import type { PermissionStatus } from './permissionStatus';

/** Android's `INTERRUPTION_FILTER_ALL`. Each greater value is a mode of Do Not Disturb. */
const INTERRUPTION_FILTER_ALL = 1;

async function readPermission(
  getResponse: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<PermissionStatus> {
  const { general } = await ensureChannels();
  if (general?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  const { status, granted, canAskAgain } = await getResponse();
  if (status === 'granted') return 'granted';
  // Before the first prompt, Android 13 and later report `denied` with `canAskAgain`.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function canScheduleExactAlerts(): Promise<boolean> {
  return Platform.OS === 'android' ? canScheduleExactAlarms() : true;
}

async function getSoundStatus(): Promise<SoundStatus> {
  const { alarm } = await ensureChannels();
  const { android, ios } = await Notifications.getPermissionsAsync();
  if (ios?.allowsSound === false) return 'soundOff';
  if (
    alarm &&
    (alarm.sound === null || alarm.importance < Notifications.AndroidImportance.DEFAULT)
  ) {
    return 'silentChannel';
  }
  return (android?.interruptionFilter ?? 0) > INTERRUPTION_FILTER_ALL ? 'doNotDisturb' : 'audible';
}

const SETTINGS_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  notifications: () => openSettings('notifications'),
  exactAlarms: () => openSettings('alarms'),
  doNotDisturb: () => Linking.sendIntent('android.settings.ZEN_MODE_SETTINGS'),
};

function decodeAlert({ content }: Notifications.NotificationRequest): Alert | null {
  try {
    return alertSchema.parse(JSON.parse(String(content.data?.alertJson)));
  } catch {
    return null;
  }
}

/**
 * The start alert is silent in the foreground. It fires seconds before the guide says "glasses
 * off": its sound would cover the voice, and its vibration could be taken for that cue.
 */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  return {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: decodeAlert(request)?.kind !== 'totalityStart',
    shouldSetBadge: false,
  };
}

function subscribeToAlertTaps(listener: (target: AlertTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const target = decodeAlert(notification.request)?.target;
    if (target) listener(target);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Call it once, at start-up: it also makes alerts appear while the app is in the foreground. */
export function createExpoAlertScheduler(): AlertScheduler {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  // Android drops an app's alarms on a force stop while expo-notifications still lists them, and an
  // inexact alarm stays inexact. So an alert is trusted only if this process set it as it would now.
  const isExactByAlertId = new Map<string, boolean>();

  return {
    getPermissionStatus: () => readPermission(Notifications.getPermissionsAsync),
    requestPermission: () => readPermission(Notifications.requestPermissionsAsync),
    canScheduleExactAlerts,
    getSoundStatus,
    hasSilentSwitch: Platform.OS === 'ios',
    openSystemSettings: (page) => SETTINGS_OPENERS[page](),
    async getPendingAlerts() {
      const isExact = await canScheduleExactAlerts();
      return (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
        id: request.identifier,
        alert: decodeAlert(request),
        needsRescheduling: isExactByAlertId.get(request.identifier) !== isExact,
      }));
    },
    async scheduleAlert(alert) {
      const isExact = await canScheduleExactAlerts();
      await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: {
          title: alert.title,
          body: alert.body,
          sound: true,
          priority: Notifications.AndroidNotificationPriority.MAX,
          interruptionLevel: alert.kind === 'dayBefore' ? 'active' : 'timeSensitive',
          // One string, because iOS stores this data as a property list, which has no null.
          data: { alertJson: JSON.stringify(alert) },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: alert.fireAtMs,
          channelId: getChannelId(alert.kind),
        },
      });
      isExactByAlertId.set(alert.id, isExact);
    },
    cancelAlert: Notifications.cancelScheduledNotificationAsync,
    subscribeToAlertTaps,
  };
}
