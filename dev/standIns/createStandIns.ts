import type { ScenarioStore } from '../scenario';
import type { KeyValueStorage } from '@/db/storage/keyValueStorage';
import type { Services } from '@/services/services';

import { createFakeAlertScheduler, type FakeAlertScheduler } from './fakeAlertScheduler';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeForecastClient, type FakeForecastClient } from './fakeForecastClient';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeHeadingProvider, type FakeHeadingProvider } from './fakeHeadingProvider';
import { createFakeLinking, type FakeLinking } from './fakeLinking';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakeLocationProvider';
import { createFakeScreenWakeLock, type FakeScreenWakeLock } from './fakeScreenWakeLock';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './fakeSpeechSynthesizer';
import { createFallibleStorage } from './fakeStorage';
import { createFakeTelemetry, type FakeTelemetry } from './fakeTelemetry';
import { createFakeWidgetPublisher, type FakeWidgetPublisher } from './fakeWidgetPublisher';
import {
  createFakeCalendar,
  createFakeClipboard,
  createFakeShareSheet,
  createSystemDialogStore,
  type FakeCalendar,
  type FakeClipboard,
  type FakeShareSheet,
  type SystemDialogStore,
} from './systemDialogs';
import { UnavailableMapView } from './UnavailableMapView';

export interface StandIns extends Services {
  alertScheduler: FakeAlertScheduler;
  calendar: FakeCalendar;
  clipboard: FakeClipboard;
  forecastClient: FakeForecastClient;
  haptics: FakeHaptics;
  headingProvider: FakeHeadingProvider;
  linking: FakeLinking;
  locationProvider: FakeLocationProvider;
  screenWakeLock: FakeScreenWakeLock;
  shareSheet: FakeShareSheet;
  speechSynthesizer: FakeSpeechSynthesizer;
  systemDialog: SystemDialogStore;
  telemetry: FakeTelemetry;
  widgetPublisher: FakeWidgetPublisher;
}

export function createStandIns(
  scenario: ScenarioStore,
  storage: KeyValueStorage,
  createId: () => string,
): StandIns {
  const clock = createFakeClock(scenario);
  const systemDialog = createSystemDialogStore();
  return {
    alertScheduler: createFakeAlertScheduler(scenario, clock),
    appLifecycle: createFakeAppLifecycle(scenario),
    calendar: createFakeCalendar(scenario, systemDialog),
    clipboard: createFakeClipboard(),
    clock,
    connectivity: createFakeConnectivity(scenario),
    createId,
    deviceLocale: {
      getLocales: () => [{ languageCode: scenario.getState().languageCode, regionCode: null }],
      getTimeZone: () => scenario.getState().timeZone,
    },
    forecastClient: createFakeForecastClient(scenario, clock),
    haptics: createFakeHaptics(),
    headingProvider: createFakeHeadingProvider(scenario),
    linking: createFakeLinking(scenario, systemDialog),
    locationProvider: createFakeLocationProvider(scenario, clock),
    OnlineMapView: scenario.getState().hasMapToken ? UnavailableMapView : null,
    screenWakeLock: createFakeScreenWakeLock(),
    shareSheet: createFakeShareSheet(scenario, systemDialog),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    storage: createFallibleStorage(scenario, storage),
    systemDialog,
    telemetry: createFakeTelemetry(scenario),
    widgetPublisher: createFakeWidgetPublisher(),
  };
}
