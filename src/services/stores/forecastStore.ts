import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Eclipse } from '@/db/eclipses';
import { forecastCollection, type ForecastRecord } from '@/db/forecastSnapshots';
import type { RecordStorage } from '@/db/storage/recordStorage';
import { buildForecastRequest, getForecastWindow } from '@/services/forecast/forecastWindow';
import { createPointRecordMirror, type RecordsById } from '@/services/forecast/pointRecordMirror';
import {
  getRequestDelayMs,
  rebaseLastRequest,
  type RequestTrigger,
} from '@/services/forecast/requestLimit';
import { RoundedPoint } from '@/services/forecast/roundedPoint';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import type { GeoPoint } from '@/utils/geodesy';
import { MS_PER_MINUTE } from '@/utils/time';

import type { ClockStore } from './clockStore';
import type { ReadableStore, StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

export interface ForecastStoreState {
  /** By `RoundedPoint.key`. */
  forecasts: RecordsById<ForecastRecord>;
  /** The point of the request in flight. */
  fetchingPointKey: string | null;
}

export interface ForecastStore extends ReadableStore<ForecastStoreState> {
  /**
   * Refreshes the forecast now, every minute and on each foreground event, subject to the forecast
   * window and the request limit. The returned function ends the watch and its queued request.
   */
  watchForecast(eclipse: Eclipse, location: VerdictLocation): () => void;
  retryForecast(eclipse: Eclipse, location: VerdictLocation): void;
}

export function selectForecastRecord(
  state: ForecastStoreState,
  eclipse: Eclipse,
  location: GeoPoint,
): ForecastRecord | null {
  const record = state.forecasts[new RoundedPoint(location).key];
  return record?.eclipseId === eclipse.id ? record : null;
}

/** Holds one record per rounded point, and sends one request at a time. */
export function createForecastStore(
  { services: { clock, forecastClient }, addDisposer }: StoreContext,
  userData: UserDataStore,
  clockStore: ClockStore,
  records: RecordStorage,
): ForecastStore {
  const { getState, setState, subscribe } = createStore<ForecastStoreState>(() => ({
    forecasts: {},
    fetchingPointKey: null,
  }));
  const enqueueTask = pLimit(1);
  const mirror = createPointRecordMirror(records, forecastCollection, ({ pointKey }) => pointKey);

  function syncStorage(): void {
    const { savedPlaces } = userData.getState();
    const pointKeys = new Set(savedPlaces.map(({ location }) => new RoundedPoint(location).key));
    mirror.syncRecords(getState().forecasts, pointKeys);
  }

  function putRecord(record: ForecastRecord): void {
    const { forecasts } = getState();
    if (forecasts[record.pointKey] === record) return;
    setState({ forecasts: { ...forecasts, [record.pointKey]: record } });
    syncStorage();
  }

  async function refreshForecast(
    eclipse: Eclipse,
    location: VerdictLocation,
    trigger: RequestTrigger,
  ): Promise<void> {
    const nowMs = clock.getTimeMs();
    if (getForecastWindow(getCircumstances(eclipse, location), nowMs).status !== 'open') return;
    const record = selectForecastRecord(getState(), eclipse, location);
    if (record && getRequestDelayMs(record, trigger, nowMs) > 0)
      return putRecord(rebaseLastRequest(record, nowMs));

    const request = buildForecastRequest(eclipse, location);
    setState({ fetchingPointKey: request.point.key });
    const result = await forecastClient.fetchForecast(request);
    const timeMs = clock.getTimeMs();
    putRecord({
      pointKey: request.point.key,
      eclipseId: eclipse.id,
      lastRequest: { timeMs, outcome: result.outcome },
      snapshot:
        result.outcome === 'success'
          ? { fetchedAtMs: timeMs, hours: result.hours }
          : (record?.snapshot ?? null),
    });
    setState({ fetchingPointKey: null });
  }

  void enqueueTask(async () => {
    setState({ forecasts: await mirror.readRecords() });
    syncStorage();
  });
  addDisposer(enqueueTask.clearQueue);
  addDisposer(
    userData.subscribe((state, previous) => {
      if (state.savedPlaces !== previous.savedPlaces) syncStorage();
    }),
  );

  return {
    getState,
    subscribe,
    watchForecast(eclipse, location) {
      let isWatching = true;
      function enqueueRefresh(): void {
        void enqueueTask(async () => {
          if (isWatching) await refreshForecast(eclipse, location, 'automatic');
        });
      }
      enqueueRefresh();
      const unsubscribe = clockStore.getTicker(MS_PER_MINUTE).subscribe(enqueueRefresh);
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },
    retryForecast(eclipse, location) {
      if (getState().fetchingPointKey === new RoundedPoint(location).key) return;
      void enqueueTask(() => refreshForecast(eclipse, location, 'manual'));
    },
  };
}
