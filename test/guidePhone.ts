import { randomUUID } from 'node:crypto';

import { createSeededStorage, type LaunchOptions } from '../dev/launchOptions';
import { createScenarioStore, type Scenario } from '../dev/scenario';
import { createStandIns } from '../dev/standIns/createStandIns';
import { createStores } from '@/services/stores/createStores';

/** Runs the stores on stand-ins and fake timers, without React. */
export async function startPhone(options: LaunchOptions) {
  jest.useFakeTimers();
  const scenario = createScenarioStore(options.scenario);
  const standIns = createStandIns(scenario, await createSeededStorage(options), randomUUID);
  const { alertScheduler, clock, speechSynthesizer } = standIns;

  const phone = {
    ...standIns,
    stores: await createStores(standIns),
    async advanceTime(durationMs = 0) {
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    advanceTo: (timeMs: number) => phone.advanceTime(timeMs - clock.getTimeMs()),
    async changeScenario(changes: Partial<Scenario>) {
      scenario.setState(changes);
      await phone.advanceTime();
    },
    async startGuide() {
      phone.stores.liveGuide.startGuide();
      await phone.advanceTime();
    },
    /** Time passes while no timer runs and no fix arrives. */
    suspendProcess: (durationMs: number) => jest.setSystemTime(Date.now() + durationMs),
    killProcess: () => phone.stores.dispose(),
    async restartProcess() {
      await phone.advanceTime();
      phone.killProcess();
      phone.stores = await createStores(standIns);
      await phone.advanceTime();
    },
    getSnapshot: () => phone.stores.liveGuide.getState(),
    getInstruction: () => phone.getSnapshot().guide?.state.instruction,
    getSpokenTexts: () => speechSynthesizer.utterances.map(({ text }) => text),
    /** The pending notifications that say "glasses on". */
    getEndAlerts: () =>
      alertScheduler
        .getScheduledAlerts()
        .filter(({ kind }) => kind === 'filterReminder' || kind === 'totalityEnd'),
  };
  await phone.advanceTime();
  return phone;
}
