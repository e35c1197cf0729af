import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Eclipse } from '@/db/eclipses';
import { forecastCollection, type ForecastRecord } from '@/db/forecastSnapshots';
import type { RecordStorage } from '@/db/storage/recordStorage';
import type { Clock } from '@/services/adapters/clock';
import type { ForecastClient } from '@/services/adapters/forecastClient';
import type { GeoPoint } from '@/utils/geodesy';

import { buildForecastRequest } from './forecastWindow';
import { getRequestDelayMs, rebaseLastRequest, type RequestTrigger } from './requestLimit';
import { RoundedPoint } from './roundedPoint';

export interface ForecastCacheState {
  recordsByPointKey: Record<string, ForecastRecord | undefined>;
  /** The point of the request in flight. */
  fetchingPointKey: string | null;
}

export function selectForecastRecord(
  state: ForecastCacheState,
  eclipse: Eclipse,
  location: GeoPoint,
): ForecastRecord | null {
  const record = state.recordsByPointKey[new RoundedPoint(location).key];
  return record?.eclipseId === eclipse.id ? record : null;
}

/**
 * Holds one record per rounded point in memory and mirrors those of saved places to storage.
 * Requests run one at a time, each subject to the request limit when its turn comes.
 */
export class ForecastCache {
  readonly store = createStore<ForecastCacheState>(() => ({
    recordsByPointKey: {},
    fetchingPointKey: null,
  }));

  private readonly enqueueTask = pLimit(1);
  private readonly storedRecords = new Map<string, ForecastRecord>();
  private savedPointKeys = new Set<string>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly client: ForecastClient,
    private readonly clock: Clock,
    private readonly records: RecordStorage,
  ) {}

  /** Stores the records of `locations` and deletes every other record from storage. */
  async setSavedLocations(locations: GeoPoint[]): Promise<void> {
    this.savedPointKeys = new Set(locations.map((location) => new RoundedPoint(location).key));
    await this.ensureLoaded();
    this.syncStorage();
  }

  /** Fetches the forecast if the limit allows it. `signal` withdraws a request still in the queue. */
  refreshForecast(
    eclipse: Eclipse,
    location: GeoPoint,
    trigger: RequestTrigger,
    signal?: AbortSignal,
  ): Promise<void> {
    return this.enqueueTask(async () => {
      await this.ensureLoaded();
      if (signal?.aborted) return;

      const record = selectForecastRecord(this.store.getState(), eclipse, location);
      const nowMs = this.clock.getTimeMs();
      if (record && getRequestDelayMs(record, trigger, nowMs) > 0) {
        this.putRecord(rebaseLastRequest(record, nowMs));
      } else {
        await this.fetchRecord(eclipse, location, record);
      }
    });
  }

  private async fetchRecord(
    eclipse: Eclipse,
    location: GeoPoint,
    previousRecord: ForecastRecord | null,
  ): Promise<void> {
    const request = buildForecastRequest(eclipse, location);
    const pointKey = request.point.key;
    this.store.setState({ fetchingPointKey: pointKey });
    const result = await this.client.fetchForecast(request);

    const timeMs = this.clock.getTimeMs();
    this.putRecord({
      pointKey,
      eclipseId: eclipse.id,
      lastRequest: { timeMs, outcome: result.outcome },
      snapshot:
        result.outcome === 'success'
          ? { fetchedAtMs: timeMs, hours: result.hours }
          : (previousRecord?.snapshot ?? null),
    });
    this.store.setState({ fetchingPointKey: null });
  }

  private ensureLoaded(): Promise<void> {
    return (this.loading ??= this.records.readRecords(forecastCollection).then((records) => {
      for (const record of records) this.storedRecords.set(record.pointKey, record);
      if (records.length === 0) return;
      this.store.setState({ recordsByPointKey: Object.fromEntries(this.storedRecords) });
    }));
  }

  private putRecord(record: ForecastRecord): void {
    const { recordsByPointKey } = this.store.getState();
    if (recordsByPointKey[record.pointKey] === record) return;
    this.store.setState({ recordsByPointKey: { ...recordsByPointKey, [record.pointKey]: record } });
    this.syncStorage();
  }

  private syncStorage(): void {
    for (const pointKey of [...this.storedRecords.keys()]) {
      if (this.savedPointKeys.has(pointKey)) continue;
      this.storedRecords.delete(pointKey);
      void this.records.deleteRecord(forecastCollection, pointKey);
    }
    for (const pointKey of this.savedPointKeys) {
      const record = this.store.getState().recordsByPointKey[pointKey];
      if (!record || record === this.storedRecords.get(pointKey)) continue;
      this.storedRecords.set(pointKey, record);
      void this.records.writeRecord(forecastCollection, pointKey, record);
    }
  }
}
