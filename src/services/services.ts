import type { KeyValueStorage } from '../db/storage/keyValueStorage';
import type { AlertScheduler } from './alerts/alertScheduler';
import type { AppLifecycle } from './device/appLifecycle';
import type { Clock } from './device/clock';
import type { Haptics } from './device/haptics';
import type { HeadingProvider } from './device/headingProvider';
import type { LocationProvider } from './device/locationProvider';
import type { ScreenWakeLock } from './device/screenWakeLock';
import type { SpeechSynthesizer } from './device/speechSynthesizer';
import type { ForecastClient } from './forecast/forecastClient';
import type { MapView } from './map/mapView';
import type { Telemetry } from './telemetry/telemetry';
import type { WidgetPublisher } from './widget/widgetPublisher';

/** Every dependency outside the app. Only the two entries and the tests choose implementations. */
export interface Services {
  alertScheduler: AlertScheduler;
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  forecastClient: ForecastClient;
  haptics: Haptics;
  headingProvider: HeadingProvider;
  locationProvider: LocationProvider;
  /** The renderer with online tiles. The offline renderer is part of the app. */
  OnlineMapView: MapView;
  screenWakeLock: ScreenWakeLock;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  telemetry: Telemetry;
  widgetPublisher: WidgetPublisher;
}
