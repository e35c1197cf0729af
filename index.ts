import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/components/App';
import { createMapboxMapView } from './src/components/map/mapbox/createMapboxMapView';
import { createNativeWidgetPublisher } from './src/components/widget/nativeWidgetPublisher';
import { createExpoAlertScheduler } from './src/services/alerts/expoAlertScheduler';
import { registerBackgroundTask } from './src/services/background/backgroundTask';
import { systemClock } from './src/services/device/clock';
import { expoHaptics } from './src/services/device/expoHaptics';
import { expoHeadingProvider } from './src/services/device/expoHeadingProvider';
import { expoLocationProvider } from './src/services/device/expoLocationProvider';
import { expoScreenWakeLock } from './src/services/device/expoScreenWakeLock';
import { expoSpeechSynthesizer } from './src/services/device/expoSpeechSynthesizer';
import { nativeAppLifecycle } from './src/services/device/nativeAppLifecycle';
import { createOpenMeteoClient } from './src/services/forecast/openMeteoClient';
import type { Services } from './src/services/services';
import { createPostHogTelemetry } from './src/services/telemetry/postHogTelemetry';

const services: Services = {
  alertScheduler: createExpoAlertScheduler(),
  appLifecycle: nativeAppLifecycle,
  clock: systemClock,
  createId: randomUUID,
  forecastClient: createOpenMeteoClient({
    baseUrl: process.env.EXPO_PUBLIC_OPEN_METEO_BASE_URL,
    apiKey: process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY,
  }),
  haptics: expoHaptics,
  headingProvider: expoHeadingProvider,
  locationProvider: expoLocationProvider,
  OnlineMapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  screenWakeLock: expoScreenWakeLock,
  speechSynthesizer: expoSpeechSynthesizer,
  storage: AsyncStorage,
  telemetry: createPostHogTelemetry({
    endpoint: process.env.EXPO_PUBLIC_POSTHOG_ENDPOINT,
    apiKey: process.env.EXPO_PUBLIC_POSTHOG_API_KEY,
  }),
  widgetPublisher: createNativeWidgetPublisher(),
};

void preventAutoHideAsync();
// The system can start the task without any screen, so it is defined at module scope.
void registerBackgroundTask(services);
registerRootComponent(() => createElement(App, { services }));
