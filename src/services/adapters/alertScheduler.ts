import { z } from 'zod';

import { observerLocationSchema } from '@/db/observerLocation';
import { savedPlaceSchema } from '@/db/savedPlaces';
import { ALERT_KINDS } from '@/db/settings';

import type { PermissionStatus } from './permissionStatus';

const alertTargetSchema = z.object({ location: observerLocationSchema, eclipseId: z.string() });

/** The system stores the whole alert with its notification, so the app keeps no second list. */
export const alertSchema = z.object({
  /** Also the system's notification identifier. */
  id: z.string(),
  kind: z.enum([...ALERT_KINDS, 'filterReminder', 'test']),
  fireAtMs: z.number(),
  title: z.string(),
  body: z.string(),
  /** What a tap opens. */
  target: alertTargetSchema.nullable(),
  /** The alert's place while its latest write has failed, so that a restart can recover it. */
  unstoredPlace: savedPlaceSchema.optional(),
});

export type Alert = z.infer<typeof alertSchema>;

export type AlertTarget = z.infer<typeof alertTargetSchema>;

export interface PendingAlert {
  id: string;
  /** Null when the stored notification is not in this release's format. */
  alert: Alert | null;
  /** The system lists the alert, but its alarm may be missing or inexact until it is set again. */
  needsRescheduling: boolean;
}

/** Whether the "glasses on" notification makes a sound, as far as the system reveals it. */
export type SoundStatus = 'audible' | 'soundOff' | 'doNotDisturb' | 'silentChannel';

export type SystemSettingsPage = 'notifications' | 'exactAlarms' | 'doNotDisturb';

/** Local notifications. Any method may reject. */
export interface AlertScheduler {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** False while Android withholds the exact-alarm permission and may deliver alerts late. */
  canScheduleExactAlerts(): Promise<boolean>;
  getSoundStatus(): Promise<SoundStatus>;
  /** True on an iPhone, whose silent switch mutes notifications and cannot be read. */
  readonly hasSilentSwitch: boolean;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  getPendingAlerts(): Promise<PendingAlert[]>;
  /** Replaces a pending alert with the same `id`. */
  scheduleAlert(alert: Alert): Promise<void>;
  cancelAlert(id: string): Promise<void>;
  /** Also reports a tap that launched the app. Returns the unsubscriber. */
  subscribeToAlertTaps(listener: (target: AlertTarget) => void): () => void;
}
