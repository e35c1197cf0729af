import { createStore } from 'zustand';

import { clockCollection, CURRENT_RECORD_ID } from '@/db/guideRecords';
import {
  addFixTime,
  addServerTime,
  type ClockEvidence,
  EMPTY_CLOCK_EVIDENCE,
  getClockErrorMs,
  isVerificationPending,
} from '@/services/safety/clockEvidence';
import { MS_PER_SECOND } from '@/utils/time';

import type { ForecastStore } from './forecastStore';
import type { PositionStore } from './positionStore';
import type { StorageStore } from './storageStore';
import type { ReadableStore, StoreContext } from './storeContext';

/** Each fix measures the error anew. A smaller change is delivery jitter, and is not published. */
const MIN_ERROR_CHANGE_MS = 2 * MS_PER_SECOND;

/** The state is the clock's error, positive when it is fast, and null without evidence of one. */
export interface ClockCheckStore extends ReadableStore<number | null> {
  isVerificationPending(): boolean;
  /** After a restart or a gap in the ticks: waits briefly for a fix, unless one has just arrived. */
  requestVerification(): void;
  /** Discards the evidence. "Glasses off" waits for the next fixes, which expose a clock still wrong. */
  clearEvidence(): void;
}

interface ClockCheckSources {
  forecast: ForecastStore;
  position: PositionStore;
  storage: StorageStore;
}

/** Collects evidence that the phone's clock is wrong, and keeps it across a restart. */
export async function loadClockCheckStore(
  { services: { clock }, addDisposer }: StoreContext,
  { forecast, position, storage: { records } }: ClockCheckSources,
): Promise<ClockCheckStore> {
  const record = await records.readRecord(clockCollection, CURRENT_RECORD_ID);
  let evidence: ClockEvidence = { ...EMPTY_CLOCK_EVIDENCE, ...record };
  const { getState, setState, subscribe } = createStore(() => getClockErrorMs(evidence));

  function setEvidence(nextEvidence: ClockEvidence): void {
    evidence = nextEvidence;
    const errorMs = getClockErrorMs(evidence);
    if (Math.abs((errorMs ?? 0) - (getState() ?? 0)) < MIN_ERROR_CHANGE_MS) return;
    const { fixErrorMs, serverErrorMs } = evidence;
    void records.writeRecord(clockCollection, CURRENT_RECORD_ID, { fixErrorMs, serverErrorMs });
    setState(errorMs, true);
  }

  let fixTimeMs = position.getState().fix?.timeMs;
  let arrivalMs = -Infinity;
  addDisposer(
    position.subscribe(() => {
      const { fix } = position.getState();
      // A restarted watch can deliver the same cached fix again.
      if (!fix || fix.timeMs === fixTimeMs) return;
      fixTimeMs = fix.timeMs;
      arrivalMs = clock.getTimeMs();
      setEvidence(addFixTime(evidence, fix.timeMs, arrivalMs));
    }),
  );
  addDisposer(
    forecast.subscribe(() => {
      const { clockSample } = forecast.getState();
      if (clockSample) setEvidence(addServerTime(evidence, clockSample));
    }),
  );

  return {
    getState,
    subscribe,
    isVerificationPending: () => isVerificationPending(evidence, clock.getTimeMs()),
    requestVerification() {
      const nowMs = clock.getTimeMs();
      if (Math.abs(nowMs - arrivalMs) <= MS_PER_SECOND) return;
      evidence = { ...evidence, unverifiedSinceMs: nowMs };
    },
    clearEvidence: () =>
      setEvidence({ ...EMPTY_CLOCK_EVIDENCE, unverifiedSinceMs: clock.getTimeMs() }),
  };
}
