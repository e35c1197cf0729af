import type { KeyValueStorage } from '@/db/storage/keyValueStorage';

import type { AlertScheduler } from './adapters/alertScheduler';
import type { AppLifecycle } from './adapters/appLifecycle';
import type { Calendar } from './adapters/calendar';
import type { Clipboard } from './adapters/clipboard';
import type { Clock } from './adapters/clock';
import type { Connectivity } from './adapters/connectivity';
import type { DeviceLocale } from './adapters/deviceLocale';
import type { ForecastClient } from './adapters/forecastClient';
import type { Haptics } from './adapters/haptics';
import type { HeadingProvider } from './adapters/headingProvider';
import type { Linking } from './adapters/linking';
import type { LocationProvider } from './adapters/locationProvider';
import type { ScreenWakeLock } from './adapters/screenWakeLock';
import type { ShareSheet } from './adapters/shareSheet';
import type { SpeechSynthesizer } from './adapters/speechSynthesizer';
import type { WidgetPublisher } from './adapters/widgetPublisher';
import type { MapView } from './map/mapView';
import type { Telemetry } from './telemetry/telemetry';

/** Every dependency outside the app. Only the two entries and the tests choose implementations. */
export interface Services {
  alertScheduler: AlertScheduler;
  appLifecycle: AppLifecycle;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId(): string;
  deviceLocale: DeviceLocale;
  forecastClient: ForecastClient;
  haptics: Haptics;
  headingProvider: HeadingProvider;
  linking: Linking;
  locationProvider: LocationProvider;
  /** The renderer with online tiles; null in a build without a token. */
  OnlineMapView: MapView | null;
  screenWakeLock: ScreenWakeLock;
  shareSheet: ShareSheet;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  telemetry: Telemetry;
  widgetPublisher: WidgetPublisher;
}
