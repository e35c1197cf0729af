import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/components/App';
import { createMapboxMapView } from '@/components/map/mapbox/createMapboxMapView';
import { EclipseWidget } from '@/components/widget/EclipseWidget';
import { createAndroidWidgetPublisher } from '@/services/adapters/androidWidgetPublisher';
import { registerBackgroundTask } from '@/services/adapters/backgroundTask';
import { systemClock } from '@/services/adapters/clock';
import { createExpoAlertScheduler } from '@/services/adapters/expoAlertScheduler';
import { expoCalendar } from '@/services/adapters/expoCalendar';
import { expoClipboard } from '@/services/adapters/expoClipboard';
import { expoConnectivity } from '@/services/adapters/expoConnectivity';
import { expoDeviceLocale } from '@/services/adapters/expoDeviceLocale';
import { expoHaptics } from '@/services/adapters/expoHaptics';
import { expoHeadingProvider } from '@/services/adapters/expoHeadingProvider';
import { createExpoLocationProvider } from '@/services/adapters/expoLocationProvider';
import { expoScreenWakeLock } from '@/services/adapters/expoScreenWakeLock';
import { expoSpeechSynthesizer } from '@/services/adapters/expoSpeechSynthesizer';
import { createIosWidgetPublisher } from '@/services/adapters/iosWidgetPublisher';
import { nativeAppLifecycle } from '@/services/adapters/nativeAppLifecycle';
import { nativeLinking } from '@/services/adapters/nativeLinking';
import { nativeShareSheet } from '@/services/adapters/nativeShareSheet';
import { createOpenMeteoClient } from '@/services/adapters/openMeteoClient';
import { createPostHogTelemetry } from '@/services/adapters/postHogTelemetry';
import type { Services } from '@/services/services';
import { createStores } from '@/services/stores/createStores';
import { refreshAlertsAndWidget } from '@/services/stores/refreshAlertsAndWidget';

const services: Services = {
  alertScheduler: createExpoAlertScheduler(),
  appLifecycle: nativeAppLifecycle,
  calendar: expoCalendar,
  clipboard: expoClipboard,
  clock: systemClock,
  connectivity: expoConnectivity,
  createId: randomUUID,
  deviceLocale: expoDeviceLocale,
  forecastClient: createOpenMeteoClient({
    baseUrl: process.env.EXPO_PUBLIC_OPEN_METEO_BASE_URL,
    archiveBaseUrl: process.env.EXPO_PUBLIC_OPEN_METEO_ARCHIVE_BASE_URL,
    apiKey: process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY,
  }),
  haptics: expoHaptics,
  headingProvider: expoHeadingProvider,
  linking: nativeLinking,
  locationProvider: createExpoLocationProvider(),
  OnlineMapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  screenWakeLock: expoScreenWakeLock,
  shareSheet: nativeShareSheet,
  speechSynthesizer: expoSpeechSynthesizer,
  storage: AsyncStorage,
  telemetry: createPostHogTelemetry({
    endpoint: process.env.EXPO_PUBLIC_POSTHOG_ENDPOINT,
    apiKey: process.env.EXPO_PUBLIC_POSTHOG_API_KEY,
  }),
  widgetPublisher:
    Platform.OS === 'ios'
      ? createIosWidgetPublisher(EclipseWidget)
      : createAndroidWidgetPublisher(),
};

const pendingStores = createStores(services);

void preventAutoHideAsync();
// The system can start the task without any screen, so it is defined at module scope.
void registerBackgroundTask(() => pendingStores.then(refreshAlertsAndWidget));
registerRootComponent(() => createElement(App, { pendingStores }));
