import type { ScenarioStore } from '../scenario';
import type { Clock } from '@/services/adapters/clock';

export function createFakeClock(scenario: ScenarioStore): Clock {
  let realStartMs = Date.now();
  scenario.subscribe(({ time }, previous) => {
    if (time !== previous.time) realStartMs = Date.now();
  });
  return {
    getTimeMs() {
      const { time, isClockRunning } = scenario.getState();
      if (time === null) return Date.now();
      return Date.parse(time) + (isClockRunning ? Date.now() - realStartMs : 0);
    },
  };
}
