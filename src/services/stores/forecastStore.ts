import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getHistoryId, historyCollection, type HistoryRecord } from '@/db/cloudHistories';
import type { Eclipse } from '@/db/eclipses';
import { forecastCollection, type ForecastRecord } from '@/db/forecastSnapshots';
import type { RecordStorage } from '@/db/storage/recordStorage';
import type { WeatherResult } from '@/services/adapters/forecastClient';
import { type ClockSample, computeClockSample } from '@/services/forecast/clockSample';
import { applyForecastResult } from '@/services/forecast/forecastUpdate';
import { buildForecastRequest, getForecastWindow } from '@/services/forecast/forecastWindow';
import {
  applyHistoryResult,
  buildHistoryRequest,
  getHistoryPeriod,
} from '@/services/forecast/historyUpdate';
import {
  getRequestDelayMs,
  rebaseLastRequest,
  type RequestTrigger,
} from '@/services/forecast/requestLimit';
import { RoundedPoint } from '@/services/forecast/roundedPoint';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import type { VisibleEclipse } from '@/services/verdict/types';
import type { GeoPoint } from '@/utils/geodesy';
import { MS_PER_MINUTE } from '@/utils/time';

import type { ClockStore } from './clockStore';
import { createPointRecordStore, type PointRecordState } from './pointRecordStore';
import type { ReadableStore, StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

/** Each history counts as 15 calls, and Open-Meteo's free tier allows 600 a minute. */
const MAX_HISTORY_BATCH_SIZE = 20;

export interface ForecastStoreState {
  /** From the latest response that had a `Date` header. */
  clockSample: ClockSample | null;
}

/**
 * A watch refreshes now, every minute and on each foreground event, subject to the request limit.
 * The function that it returns ends the watch and cancels its queued request.
 */
export interface ForecastStore extends ReadableStore<ForecastStoreState> {
  forecasts: ReadableStore<PointRecordState<ForecastRecord>>;
  histories: ReadableStore<PointRecordState<HistoryRecord>>;
  /** One request covers all `locations` that are due and whose forecast window is open. */
  watchForecasts(eclipse: Eclipse, locations: VerdictLocation[]): () => void;
  retryForecasts(eclipse: Eclipse, locations: VerdictLocation[]): void;
  watchHistory(eclipse: Eclipse, location: VerdictLocation): () => void;
  /** Fetches the first 20 missing histories in order, and stops at a failure. */
  fetchHistories(eclipse: Eclipse, locations: VerdictLocation[]): void;
}

export function selectForecastRecord(
  { recordsById }: PointRecordState<ForecastRecord>,
  eclipse: Eclipse,
  location: GeoPoint,
): ForecastRecord | null {
  const record = recordsById[new RoundedPoint(location).key];
  return record?.eclipseId === eclipse.id ? record : null;
}

export function selectHistoryRecord(
  { recordsById }: PointRecordState<HistoryRecord>,
  eclipse: Eclipse,
  location: GeoPoint,
): HistoryRecord | null {
  const pointKey = new RoundedPoint(location).key;
  return recordsById[getHistoryId({ pointKey, eclipseId: eclipse.id })] ?? null;
}

/** Holds the forecasts and cloud histories of rounded points, and sends one request at a time. */
export function createForecastStore(
  context: StoreContext,
  userData: UserDataStore,
  clockStore: ClockStore,
  storage: RecordStorage,
): ForecastStore {
  const { clock, forecastClient } = context.services;
  const { getState, setState, subscribe } = createStore<ForecastStoreState>(() => ({
    clockSample: null,
  }));
  const forecasts = createPointRecordStore(context, {
    userData,
    storage,
    collection: forecastCollection,
    getRecordId: ({ pointKey }) => pointKey,
  });
  const histories = createPointRecordStore<HistoryRecord>(context, {
    userData,
    storage,
    collection: historyCollection,
    getRecordId: getHistoryId,
  });
  const enqueueTask = pLimit(1);

  async function sendRequest<Value>(
    fetchResult: () => Promise<WeatherResult<Value>>,
  ): Promise<WeatherResult<Value>> {
    const startMs = clock.getTimeMs();
    const result = await fetchResult();
    if (result.serverTimeMs !== undefined) {
      const roundTrip = { startMs, endMs: clock.getTimeMs() };
      setState({ clockSample: computeClockSample(roundTrip, result.serverTimeMs) });
    }
    return result;
  }

  async function refreshForecasts(
    eclipse: Eclipse,
    locations: VerdictLocation[],
    trigger: RequestTrigger,
  ): Promise<void> {
    const nowMs = clock.getTimeMs();
    const duePoints = new Map<string, { location: GeoPoint; visible: VisibleEclipse }>();
    const rebasedRecords: ForecastRecord[] = [];
    for (const location of locations) {
      const forecastWindow = getForecastWindow(getCircumstances(eclipse, location), nowMs);
      if (forecastWindow.status !== 'open') continue;
      const record = selectForecastRecord(forecasts.getState(), eclipse, location);
      if (!record || getRequestDelayMs(record, trigger, nowMs) === 0) {
        duePoints.set(new RoundedPoint(location).key, { location, ...forecastWindow });
      } else if (record.lastRequest.timeMs > nowMs) {
        rebasedRecords.push(rebaseLastRequest(record, nowMs));
      }
    }
    forecasts.putRecords(rebasedRecords);
    if (duePoints.size === 0) return;

    const dueLocations = [...duePoints.values()].map(({ location }) => location);
    forecasts.setFetchingIds([...duePoints.keys()]);
    const result = await sendRequest(() =>
      forecastClient.fetchForecasts(buildForecastRequest(eclipse, dueLocations)),
    );
    forecasts.putRecords(
      [...duePoints].map(([pointKey, { location, visible }], index) => ({
        pointKey,
        eclipseId: eclipse.id,
        ...applyForecastResult(
          selectForecastRecord(forecasts.getState(), eclipse, location)?.snapshot ?? null,
          result.outcome === 'success' ? { ...result, value: result.value[index] } : result,
          visible,
          clock.getTimeMs(),
        ),
      })),
    );
  }

  async function refreshHistories(
    eclipse: Eclipse,
    locations: VerdictLocation[],
    trigger: RequestTrigger,
  ): Promise<void> {
    let requestCount = 0;
    for (const location of locations) {
      const { visible } = getCircumstances(eclipse, location);
      const record = selectHistoryRecord(histories.getState(), eclipse, location);
      if (!visible || record?.lastRequest.outcome === 'success') continue;
      const nowMs = clock.getTimeMs();
      if (record && getRequestDelayMs(record, trigger, nowMs) > 0)
        return histories.putRecords([rebaseLastRequest(record, nowMs)]);

      const period = getHistoryPeriod(visible.peak.timeMs, nowMs);
      const request = buildHistoryRequest(location, period);
      const identity = { pointKey: request.point.key, eclipseId: eclipse.id };
      histories.setFetchingIds([getHistoryId(identity)]);
      const result = await sendRequest(() => forecastClient.fetchHistory(request));
      const update = applyHistoryResult(result, period, clock.getTimeMs());
      histories.putRecords([{ ...identity, ...update }]);
      requestCount += 1;
      if (update.lastRequest.outcome !== 'success' || requestCount === MAX_HISTORY_BATCH_SIZE)
        return;
    }
  }

  function startWatch(refresh: () => Promise<void>): () => void {
    let status: 'idle' | 'queued' | 'stopped' = 'idle';
    function enqueueRefresh(): void {
      if (status !== 'idle') return;
      status = 'queued';
      void enqueueTask(async () => {
        if (status === 'stopped') return;
        status = 'idle';
        await refresh();
      });
    }
    enqueueRefresh();
    const unsubscribe = clockStore.getTicker(MS_PER_MINUTE).subscribe(enqueueRefresh);
    return () => {
      status = 'stopped';
      unsubscribe();
    };
  }

  void enqueueTask(() => Promise.all([forecasts.loadRecords(), histories.loadRecords()]));
  context.addDisposer(enqueueTask.clearQueue);

  return {
    getState,
    subscribe,
    forecasts,
    histories,
    watchForecasts: (eclipse, locations) =>
      startWatch(() => refreshForecasts(eclipse, locations, 'automatic')),
    retryForecasts: (eclipse, locations) =>
      void enqueueTask(() => refreshForecasts(eclipse, locations, 'manual')),
    watchHistory: (eclipse, location) =>
      startWatch(() => refreshHistories(eclipse, [location], 'automatic')),
    fetchHistories: (eclipse, locations) =>
      void enqueueTask(() => refreshHistories(eclipse, locations, 'manual')),
  };
}
