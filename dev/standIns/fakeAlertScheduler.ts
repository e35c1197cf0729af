import { answerPermissionPrompt, type ScenarioStore } from '../scenario';
import type {
  Alert,
  AlertScheduler,
  AlertTarget,
  SystemSettingsPage,
} from '@/services/adapters/alertScheduler';
import type { Clock } from '@/services/adapters/clock';

const IOS_PENDING_ALERT_LIMIT = 64;

type FallibleMethod = 'getPendingAlerts' | 'scheduleAlert' | 'cancelAlert';

export interface FakeAlertScheduler extends AlertScheduler {
  /** Each schedule and cancel call in order, including those that failed. */
  calls: { method: 'scheduleAlert' | 'cancelAlert'; id: string }[];
  /** Methods in this set reject. */
  failingMethods: Set<FallibleMethod>;
  openedSettingsPages: SystemSettingsPage[];
  /** The alerts that have not fired yet, in time order. */
  getScheduledAlerts(): Alert[];
  /** With no listener yet, the tap is the one that launches the app. */
  tapAlert(alert: Alert): void;
}

export function createFakeAlertScheduler(
  scenario: ScenarioStore,
  clock: Clock,
): FakeAlertScheduler {
  const entriesById = new Map<string, { alert: Alert; isExact: boolean }>();
  const calls: FakeAlertScheduler['calls'] = [];
  const failingMethods = new Set<FallibleMethod>();
  const openedSettingsPages: SystemSettingsPage[] = [];
  const tapListeners = new Set<(target: AlertTarget) => void>();
  let launchTarget: AlertTarget | null = null;

  function throwIfFailing(method: FallibleMethod): void {
    if (failingMethods.has(method)) throw new Error(`${method} failed`);
  }

  function removeFiredAlerts(): void {
    for (const [id, { alert }] of entriesById) {
      if (alert.fireAtMs <= clock.getTimeMs()) entriesById.delete(id);
    }
  }

  return {
    calls,
    failingMethods,
    openedSettingsPages,
    getScheduledAlerts() {
      removeFiredAlerts();
      return [...entriesById.values()]
        .map(({ alert }) => alert)
        .sort((first, second) => first.fireAtMs - second.fireAtMs);
    },
    tapAlert({ target }) {
      if (tapListeners.size === 0) launchTarget = target;
      else if (target) tapListeners.forEach((listener) => listener(target));
    },
    getPermissionStatus: async () => scenario.getState().notificationPermission,
    requestPermission: async () => answerPermissionPrompt(scenario, 'notificationPermission'),
    canScheduleExactAlerts: async () => scenario.getState().hasExactAlarmPermission,
    getSoundStatus: async () => scenario.getState().notificationSound,
    hasSilentSwitch: true,
    openSystemSettings: async (page) => void openedSettingsPages.push(page),
    async getPendingAlerts() {
      throwIfFailing('getPendingAlerts');
      removeFiredAlerts();
      return [...entriesById].map(([id, { alert, isExact }]) => ({
        id,
        alert,
        needsRescheduling: isExact !== scenario.getState().hasExactAlarmPermission,
      }));
    },
    async scheduleAlert(alert) {
      calls.push({ method: 'scheduleAlert', id: alert.id });
      throwIfFailing('scheduleAlert');
      removeFiredAlerts();
      if (!entriesById.has(alert.id) && entriesById.size >= IOS_PENDING_ALERT_LIMIT) {
        throw new Error(`More than ${IOS_PENDING_ALERT_LIMIT} pending alerts`);
      }
      entriesById.set(alert.id, { alert, isExact: scenario.getState().hasExactAlarmPermission });
    },
    async cancelAlert(id) {
      calls.push({ method: 'cancelAlert', id });
      throwIfFailing('cancelAlert');
      entriesById.delete(id);
    },
    subscribeToAlertTaps(listener) {
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
