import { createStore, type StoreApi } from 'zustand';

import type { SoundStatus } from '@/services/adapters/alertScheduler';
import type { PositionFix } from '@/services/adapters/locationProvider';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';

/** The state of the simulated phone. Every stand-in reads it on each call. */
export interface Scenario {
  /** ISO 8601 time at which the clock starts; null for the real time. */
  time: string | null;
  isClockRunning: boolean;
  /** How far the phone's clock is ahead of the true time, which position fixes carry. */
  clockErrorS: number;
  isForeground: boolean;
  /** Null when there is no satellite reception. */
  position: Omit<PositionFix, 'timeMs'> | null;
  isLocationServiceEnabled: boolean;
  isPreciseLocationAllowed: boolean;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  motionPermission: PermissionStatus;
  /** The user's answer to a permission prompt. */
  promptAnswer: 'granted' | 'denied';
  hasExactAlarmPermission: boolean;
  notificationSound: SoundStatus;
  /** `timeout` never answers a request; `error` refuses it; `rateLimited` answers status 429. */
  connectivity: 'online' | 'offline' | 'timeout' | 'error' | 'rateLimited';
  /** Read once, at launch. */
  hasMapToken: boolean;
  magnetometer: 'calibrated' | 'disturbed' | 'silent' | 'missing';
  /** Where the phone points, clockwise from magnetic north. */
  headingDeg: number;
  /** 90 when the phone is on its side. */
  rollDeg: number;
  /** 0 when the phone lies flat and 90 when it is upright. */
  tiltDeg: number;
  isStorageWritable: boolean;
  /** False for a phone with no share sheet, calendar, browser or maps app. */
  hasOtherApps: boolean;
  /** The link that launches the app or, when it changes, arrives while the app runs. */
  incomingUrl: string | null;
  /** ISO 639-1 code of the phone's language. */
  languageCode: string;
  /** IANA name of the phone's time zone. */
  timeZone: string;
}

export type ScenarioStore = StoreApi<Scenario>;

export const SAMPLE_POSITIONS = {
  tarifa: { latitude: 36.0139, longitude: -5.607, elevationM: 15, accuracyM: 8 },
  barcelona: { latitude: 41.3874, longitude: 2.1686, elevationM: 20, accuracyM: 8 },
  madrid: { latitude: 40.4168, longitude: -3.7038, elevationM: 657, accuracyM: 8 },
  limit: { latitude: 36.77703, longitude: -4.99905, elevationM: 700, accuracyM: 8 },
  approximate: { latitude: 36.52, longitude: -6.28, elevationM: null, accuracyM: 3000 },
};

const DEFAULT_SCENARIO: Scenario = {
  time: null,
  isClockRunning: true,
  clockErrorS: 0,
  isForeground: true,
  position: SAMPLE_POSITIONS.tarifa,
  isLocationServiceEnabled: true,
  isPreciseLocationAllowed: true,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  motionPermission: 'granted',
  promptAnswer: 'granted',
  hasExactAlarmPermission: true,
  notificationSound: 'audible',
  connectivity: 'online',
  hasMapToken: false,
  magnetometer: 'calibrated',
  headingDeg: 62,
  rollDeg: 0,
  tiltDeg: 0,
  isStorageWritable: true,
  hasOtherApps: true,
  incomingUrl: null,
  languageCode: 'en',
  timeZone: 'Europe/Madrid',
};

export function createScenarioStore(overrides: Partial<Scenario> = {}): ScenarioStore {
  return createStore(() => ({ ...DEFAULT_SCENARIO, ...overrides }));
}

/** Simulates a system prompt, which appears only while the permission is undetermined. */
export function answerPermissionPrompt(
  scenario: ScenarioStore,
  permission: 'locationPermission' | 'notificationPermission' | 'motionPermission',
): PermissionStatus {
  const { promptAnswer, [permission]: status } = scenario.getState();
  if (status === 'undetermined') scenario.setState({ [permission]: promptAnswer });
  return scenario.getState()[permission];
}
