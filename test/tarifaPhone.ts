import { createGuideLaunch, createGuideSample, getSampleInterval } from '../dev/guideSamples';
import type { LaunchOptions } from '../dev/launchOptions';
import type { Scenario } from '../dev/scenario';

import { startPhone } from './guidePhone';

export const GLASSES_OFF = 'Glasses off, if the Sun is fully covered.';
export const GLASSES_ON = 'Glasses on! Glasses on now.';

export const tarifa = createGuideSample('Tarifa');
export const { startMs, endMs } = getSampleInterval(tarifa);
export const APPROACH_MS = startMs - 480_000;
export const savedTarifa = [{ location: tarifa.location, alertsEnabled: true }];

export function startInTarifa(
  timeMs: number,
  scenario: Partial<Scenario> = {},
  options: LaunchOptions = {},
) {
  return startPhone({ ...createGuideLaunch(tarifa, timeMs, scenario), ...options });
}

export async function startRunning(
  timeMs: number,
  scenario: Partial<Scenario> = {},
  options: LaunchOptions = {},
) {
  const phone = await startInTarifa(timeMs, scenario, options);
  phone.stores.liveGuide.openLocation(tarifa.location);
  await phone.startGuide();
  return phone;
}

export async function startConfirmed(timeMs: number) {
  const phone = await startRunning(timeMs, { position: null });
  phone.stores.liveGuide.confirmPresence();
  await phone.advanceTime();
  return phone;
}
