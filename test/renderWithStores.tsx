import { randomUUID } from 'node:crypto';

import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';

import { createSeededStorage, type LaunchOptions } from '../dev/launchOptions';
import { createScenarioStore } from '../dev/scenario';
import { createStandIns } from '../dev/standIns/createStandIns';
import { FONT_ASSETS } from '@/components/ui/fonts';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/services';
import { createStores } from '@/services/stores/createStores';

/** Builds the stores on stand-ins, without a React tree. The clock starts on 10 January 2027. */
export async function createTestStores(
  options: LaunchOptions = {},
  overrides: Partial<Services> = {},
) {
  const scenario = createScenarioStore({ time: '2027-01-10T12:00:00Z', ...options.scenario });
  const standIns = createStandIns(scenario, await createSeededStorage(options), randomUUID);
  return { scenario, standIns, stores: await createStores({ ...standIns, ...overrides }) };
}

/** Renders one component under the stores, without the navigator. */
export async function renderWithStores(element: ReactElement, options: LaunchOptions = {}) {
  // An icon whose font is not loaded updates its state after the test has ended.
  await loadAsync(FONT_ASSETS);
  const { stores } = await createTestStores(options);
  function StoresProvider({ children }: { children: ReactNode }) {
    return <StoresContext value={stores}>{children}</StoresContext>;
  }
  return render(element, { wrapper: StoresProvider });
}
