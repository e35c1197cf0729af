import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { App } from '@/components/App';
import { StoresContext } from '@/hooks/useStores';
import { expoClipboard } from '@/services/adapters/expoClipboard';
import { expoDeviceLocale } from '@/services/adapters/expoDeviceLocale';
import { expoHaptics } from '@/services/adapters/expoHaptics';
import { expoScreenWakeLock } from '@/services/adapters/expoScreenWakeLock';
import { expoSpeechSynthesizer } from '@/services/adapters/expoSpeechSynthesizer';
import type { Services } from '@/services/services';
import { createStores } from '@/services/stores/createStores';

import { createSeededStorage, type LaunchOptions } from './launchOptions';
import { ScenarioPanel } from './panel/ScenarioPanel';
import { SystemDialogPreview } from './panel/SystemDialogPreview';
import { createScenarioStore } from './scenario';
import { createStandIns } from './standIns/createStandIns';
import { loadScenario, persistScenario } from './storedScenario';

/** A prepared launch runs on stand-ins and memory alone, and hides the panel. */
async function createPreparedApp(options: LaunchOptions): Promise<ReactElement> {
  const scenario = createScenarioStore(options.scenario);
  const standIns = createStandIns(scenario, await createSeededStorage(options), randomUUID);
  const pendingStores = createStores(standIns);
  return (
    <>
      <App pendingStores={pendingStores} initialRoutes={options.routes} />
      <StoresContext value={await pendingStores}>
        <SystemDialogPreview store={standIns.systemDialog} />
      </StoresContext>
    </>
  );
}

/** An ordinary launch keeps its data and scenario, and uses the adapters that need no permission. */
async function createInteractiveApp(): Promise<ReactElement> {
  const scenario = createScenarioStore(await loadScenario(AsyncStorage));
  const standIns = createStandIns(scenario, AsyncStorage, randomUUID);
  persistScenario(scenario, standIns.clock, AsyncStorage);
  const services: Services = {
    ...standIns,
    clipboard: expoClipboard,
    deviceLocale: expoDeviceLocale,
    haptics: expoHaptics,
    screenWakeLock: expoScreenWakeLock,
    speechSynthesizer: expoSpeechSynthesizer,
  };
  const pendingStores = createStores(services);
  return (
    <>
      <App pendingStores={pendingStores} />
      <StoresContext value={await pendingStores}>
        <ScenarioPanel scenario={scenario} standIns={standIns} />
        <SystemDialogPreview store={standIns.systemDialog} />
      </StoresContext>
    </>
  );
}

/** The URL's fragment, if it has one, holds `LaunchOptions` as JSON. */
async function createApp(): Promise<ReactElement> {
  const launchJson = (await Linking.getInitialURL())?.split('#launch=')[1];
  return launchJson
    ? createPreparedApp(JSON.parse(decodeURIComponent(launchJson)))
    : createInteractiveApp();
}

export function DevApp(): ReactElement | null {
  const [app, setApp] = useState<ReactElement | null>(null);
  useEffect(() => {
    void createApp().then(setApp);
  }, []);
  return app;
}
