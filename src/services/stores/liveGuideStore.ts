import { createStore } from 'zustand';

import { CURRENT_RECORD_ID, guideCollection, type GuideRecord } from '@/db/guideRecords';
import type { ObserverLocation } from '@/db/observerLocation';
import { isTickGap } from '@/services/guide/cuePlanner';
import { computeReminderTimeMs, createReminderAlert } from '@/services/guide/filterReminder';
import { findGuideEclipse, isLiveAnywhere } from '@/services/guide/guideSchedule';
import {
  createGuideRecord,
  findBackgroundProblem,
  isAutostartDue,
  isSessionOver,
} from '@/services/guide/guideSession';
import { findNamingLocation, type GuideSite, resolveGuideSite } from '@/services/guide/guideSite';
import { computeGuideState, getNextTickMs } from '@/services/guide/guideState';
import { formatTitleAt } from '@/services/places/placeTitle';
import { getPrimaryPlace } from '@/services/places/savedPlaceRules';
import {
  addConfirmation,
  addFix,
  decidePresence,
  EMPTY_POSITION_RECORD,
  getConfirmationStatus,
} from '@/services/safety/presence';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_MINUTE } from '@/utils/time';

import type { ClockCheckStore } from './clockCheckStore';
import type { ClockStore } from './clockStore';
import { createGuideEffects, type GuideEffectSinks } from './guideEffects';
import { createGuideRecordWriter } from './guideRecordWriter';
import { EMPTY_SNAPSHOT, type LiveGuideSnapshot } from './liveGuideSnapshot';
import { createReminderScheduler } from './reminderScheduler';
import type { StorageStore } from './storageStore';
import type { ReadableStore, StoreContext } from './storeContext';

/** The one live guide, for where the user is. */
export interface LiveGuideStore extends ReadableStore<LiveGuideSnapshot> {
  /** Sets the location to assume while the position is unknown; null for the primary place. */
  openLocation(location: ObserverLocation | null): void;
  /** The guide then runs until the eclipse ends or `stopGuide` is called, also after a restart. */
  startGuide(): void;
  stopGuide(): void;
  /** "I am here". It has no effect unless `confirmationStatus` is `allowed`. */
  confirmPresence(): void;
  undoConfirmation(): void;
}

interface LiveGuideSources extends GuideEffectSinks {
  clock: ClockStore;
  clockCheck: ClockCheckStore;
  storage: StorageStore;
}

const getNamingLocation = memoizePair(findNamingLocation);

export async function loadLiveGuideStore(
  context: StoreContext,
  sources: LiveGuideSources,
): Promise<LiveGuideStore> {
  const { appLifecycle, clock } = context.services;
  const { alerts, clockCheck, formatter, position, storage, userData, voice } = sources;
  const storedRecord = await storage.records.readRecord(guideCollection, CURRENT_RECORD_ID);
  const { getState, setState, subscribe } = createStore(() => EMPTY_SNAPSHOT);
  const writeRecord = createGuideRecordWriter(storage.records, storedRecord);
  const applyEffects = createGuideEffects(context, sources);
  const reminder = createReminderScheduler(context, alerts, storedRecord !== null, runTick);
  let record = storedRecord ?? createGuideRecord('', EMPTY_POSITION_RECORD);
  let site: GuideSite | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateSite(nowMs: number): void {
    const eclipse = findGuideEclipse(nowMs);
    if (eclipse && eclipse.id !== record.eclipseId) {
      record = createGuideRecord(eclipse.id, record.position);
    }
    const assumedLocation = record.openedLocation ?? getPrimaryPlace(userData.getState())?.location;
    const presence = decidePresence(record.position, nowMs);
    site = eclipse && resolveGuideSite(site, eclipse, presence, assumedLocation ?? null);
    // A running guide that loses reception stays at the last fix, where "I am here" is likeliest.
    if (site && record.session === 'running') record = { ...record, openedLocation: site.location };
  }

  function startSession({ location }: GuideSite): void {
    const isFirstStart = record.session === 'idle';
    record = { ...record, session: 'running', openedLocation: location };
    // A mute that remains from an earlier eclipse must not silence this one.
    const { settings, updateSettings } = userData.getState();
    if (isFirstStart && !settings.isVoiceEnabled) updateSettings({ isVoiceEnabled: true });
  }

  function updateReminder(nowMs: number): void {
    // A user who was told "glasses off" keeps the reminder even after stopping the guide.
    const isNeeded = record.session === 'running' || record.grant !== null;
    const fireAtMs = isNeeded ? computeReminderTimeMs(site, record.grant, nowMs) : null;
    if (site && fireAtMs !== null) {
      const { savedPlaces } = userData.getState();
      const format = formatter.getState();
      const title = formatTitleAt(format, savedPlaces, getNamingLocation(site, savedPlaces));
      reminder.setReminder(createReminderAlert(format, site, title, fireAtMs));
    } else {
      reminder.setReminder(null);
    }
  }

  function computeSnapshot(nowMs: number): LiveGuideSnapshot {
    const { savedPlaces, settings } = userData.getState();
    const isRunning = record.session === 'running';
    const isForeground = appLifecycle.isForeground();
    const { hasReminder, isPending, problem: reminderProblem } = reminder.getStatus();
    const backgroundProblem = findBackgroundProblem({
      hasSpeechFailed: voice.getState().hasSpeechFailed,
      isVoiceEnabled: settings.isVoiceEnabled,
      isBackgroundWatchActive: position.getState().isBackgroundWatchActive,
      hasFix: site?.conditions.source === 'positionFix',
      reminderProblem,
    });
    const eclipse = findGuideEclipse(nowMs);
    const guide = site && {
      site,
      namingLocation: getNamingLocation(site, savedPlaces),
      confirmationStatus: getConfirmationStatus(record.position, site.location, nowMs),
      state: computeGuideState(getState().guide?.state ?? null, {
        conditions: site.conditions,
        grant: record.grant,
        nowMs,
        isClockWrong: clockCheck.getState() !== null,
        canRevoke: isRunning && (isForeground || backgroundProblem === null),
        isVerifying: isPending || clockCheck.isVerificationPending(),
      }),
    };
    const isEclipseLive = eclipse !== null && isLiveAnywhere(eclipse, nowMs);
    return { guide, isRunning, isForeground, isEclipseLive, hasReminder, backgroundProblem };
  }

  /** Reads every input anew, so any event may call it, however late. */
  function runTick(): void {
    const nowMs = clock.getTimeMs();
    updateSite(nowMs);
    if (record.session === 'running' && isSessionOver(site, nowMs)) {
      record = { ...record, session: 'idle' };
    }
    const canAutostart = record.session === 'idle' && appLifecycle.isForeground();
    if (site && canAutostart && isAutostartDue(site, nowMs)) startSession(site);

    const previousMs = getState().guide?.state.nowMs ?? -Infinity;
    if (site?.conditions.source === 'positionFix' && isTickGap(previousMs, nowMs)) {
      clockCheck.requestVerification();
    }

    updateReminder(nowMs);
    const snapshot = computeSnapshot(nowMs);
    const state = snapshot.guide?.state;
    if (state) record = { ...record, grant: state.grant };
    writeRecord(snapshot.isEclipseLive ? record : null, site);
    clearTimeout(timer);
    if (state) timer = setTimeout(runTick, getNextTickMs(state) - clock.getTimeMs());
    setState(snapshot, true);
    applyEffects(snapshot);
  }

  function changeRecord(changes: Partial<GuideRecord>): void {
    record = { ...record, ...changes };
    runTick();
  }

  let positionState = position.getState();
  function handlePositionChange(): void {
    const previous = positionState;
    positionState = position.getState();
    const { fix, isBackgroundWatchActive } = positionState;
    if (isBackgroundWatchActive !== previous.isBackgroundWatchActive) runTick();
    if (!fix || fix === previous.fix) return;

    const nowMs = clock.getTimeMs();
    const { guide } = getState();
    record = { ...record, position: addFix(record.position, fix, nowMs) };
    updateSite(nowMs);
    // Android stops timers in the background, so an overdue tick runs here.
    const isTickDue = guide && nowMs >= getNextTickMs(guide.state);
    const isAwaitingFix = guide?.state.instruction === 'verifying';
    if (site !== (guide?.site ?? null) || isTickDue || isAwaitingFix) runTick();
  }

  [
    appLifecycle.subscribeToForeground(runTick),
    appLifecycle.subscribeToBackground(runTick),
    position.subscribe(handlePositionChange),
    sources.clock.getTicker(MS_PER_MINUTE).subscribe(() => site ?? runTick()),
    ...[clockCheck, userData, voice].map((store) => store.subscribe(runTick)),
    () => clearTimeout(timer),
  ].forEach(context.addDisposer);
  runTick();

  return {
    getState,
    subscribe,
    openLocation(openedLocation) {
      if (openedLocation !== record.openedLocation) changeRecord({ openedLocation });
    },
    startGuide() {
      if (!site || record.session === 'running') return;
      startSession(site);
      runTick();
    },
    stopGuide: () => changeRecord({ session: 'stopped' }),
    confirmPresence() {
      if (!site) return;
      changeRecord({
        position: addConfirmation(record.position, site.location, clock.getTimeMs()),
      });
    },
    undoConfirmation: () => changeRecord({ position: { ...record.position, confirmation: null } }),
  };
}
