import { createStore } from 'zustand';

import type { PositionFix, WatchNotification } from '@/services/adapters/locationProvider';
import {
  canReceiveFixes,
  type LocationAccess,
  readLocationAccess,
} from '@/services/location/locationAccess';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import type { ReadableStore, StoreContext } from './storeContext';

/** Without a network to assist it, a cold satellite fix can take most of a minute. */
export const POSITION_TIMEOUT_MS = MS_PER_MINUTE;
const LIVE_FIX_AGE_MS = 30 * MS_PER_SECOND;
/** iOS can stop reporting for a stationary phone, and ends a watch permanently after an error. */
const RESTART_DELAY_MS = 2 * MS_PER_MINUTE;

export interface PositionState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** The newest fix of this process, however old. */
  fix: PositionFix | null;
  /** Whether the running watch measured `fix` in the last 30 s. */
  isFixLive: boolean;
  /** Whether the watch keeps the process running in the background. */
  isBackgroundWatchActive: boolean;
}

export type PositionFailure = 'denied' | 'serviceOff' | 'timeout';

export type PositionResult =
  { status: 'located'; fix: PositionFix } | { status: PositionFailure | 'cancelled' };

/** The only reader of the location permission, and the owner of the only position watch. */
export interface PositionStore extends ReadableStore<PositionState> {
  /** Keeps the watch running in the foreground until the result is called. It never prompts. */
  acquireWatch(): () => void;
  /** Like `acquireWatch`, but the watch continues in the background. */
  acquireBackgroundWatch(notification: WatchNotification): () => void;
  /** Prompts for the permission if necessary, and waits for a live fix. */
  requestFix(signal: AbortSignal): Promise<PositionResult>;
  /** Shows the prompt, or opens the settings page, that removes the obstacle named by `access`. */
  requestAccess(): Promise<void>;
}

interface Watch {
  mode: 'foreground' | 'background';
  stop(): void;
}

export function createPositionStore({ services, addDisposer }: StoreContext): PositionStore {
  const { appLifecycle, clock, linking, locationProvider: provider } = services;
  const { getState, setState, subscribe } = createStore<PositionState>(() => ({
    access: null,
    fix: null,
    isFixLive: false,
    isBackgroundWatchActive: false,
  }));
  const leases = new Set<{ notification?: WatchNotification }>();
  let watch: Watch | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function expireFix(): void {
    setState({ isFixLive: false });
    // Android's quick settings switch the service off without a foreground event.
    void refreshAccess();
  }

  function scheduleRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      // Android rejects the start of a foreground service from the background.
      if (!appLifecycle.isForeground()) return scheduleRestart();
      stopWatch();
      updateWatch();
    }, RESTART_DELAY_MS);
  }

  function startWatch(notification?: WatchNotification): void {
    const currentWatch: Watch = {
      mode: notification ? 'background' : 'foreground',
      stop: () => undefined,
    };
    watch = currentWatch;
    let fixCount = 0;

    function handleFix(fix: PositionFix): void {
      if (watch !== currentWatch) return;
      fixCount += 1;
      scheduleRestart();
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(expireFix, LIVE_FIX_AGE_MS);
      // Only the first fix can be a cached one. On a later one, an old timestamp is a clock error.
      const isFixLive = fixCount > 1 || clock.getTimeMs() - fix.timeMs <= LIVE_FIX_AGE_MS;
      setState({ fix, isFixLive });
    }

    function adoptWatch(stop: () => void, isBackgroundWatchActive: boolean): void {
      if (watch !== currentWatch) return stop();
      currentWatch.stop = stop;
      setState({ isBackgroundWatchActive });
    }

    scheduleRestart();
    if (!notification) return adoptWatch(provider.watchFixes(handleFix), false);
    provider.watchFixesInBackground(handleFix, notification).then(
      (stop) => adoptWatch(stop, true),
      () => adoptWatch(provider.watchFixes(handleFix), false),
    );
  }

  function stopWatch(): void {
    clearTimeout(expiryTimer);
    clearTimeout(restartTimer);
    watch?.stop();
    watch = null;
    setState({ isFixLive: false, isBackgroundWatchActive: false });
  }

  function updateWatch(): void {
    const notification = [...leases].find((lease) => lease.notification)?.notification;
    const isNeeded = notification !== undefined || (leases.size > 0 && appLifecycle.isForeground());
    const neededMode = notification ? 'background' : 'foreground';
    const mode = isNeeded && canReceiveFixes(getState().access) ? neededMode : undefined;
    if (mode === watch?.mode) return;
    stopWatch();
    if (mode) startWatch(notification);
  }

  function acquireLease(notification?: WatchNotification): () => void {
    const lease = { notification };
    leases.add(lease);
    updateWatch();
    return () => {
      leases.delete(lease);
      updateWatch();
    };
  }

  async function refreshAccess(): Promise<void> {
    const access = await readLocationAccess(provider).catch(() => 'serviceOff' as const);
    if (access !== getState().access) setState({ access });
    updateWatch();
  }

  async function promptForPermission(): Promise<void> {
    // After a failed prompt, the refreshed access names the permission that is still missing.
    await provider.requestPermission().catch(() => undefined);
    await refreshAccess();
  }

  function waitForFix(signal: AbortSignal): Promise<PositionResult> {
    return new Promise((resolve) => {
      const releaseWatch = acquireLease();
      const timer = setTimeout(() => settleRequest({ status: 'timeout' }), POSITION_TIMEOUT_MS);
      const unsubscribe = subscribe(checkState);

      function settleRequest(result: PositionResult): void {
        clearTimeout(timer);
        unsubscribe();
        releaseWatch();
        resolve(result);
      }

      function checkState(): void {
        const { access, fix, isFixLive } = getState();
        if (signal.aborted) settleRequest({ status: 'cancelled' });
        else if (access === 'serviceOff') settleRequest({ status: access });
        else if (!canReceiveFixes(access)) settleRequest({ status: 'denied' });
        else if (fix && isFixLive) settleRequest({ status: 'located', fix });
      }

      signal.addEventListener('abort', checkState);
      checkState();
    });
  }

  function handleForeground(): void {
    // A background watch that the system rejected can start now.
    if (watch?.mode === 'background' && !getState().isBackgroundWatchActive) stopWatch();
    void refreshAccess();
  }

  void refreshAccess();
  addDisposer(appLifecycle.subscribeToForeground(handleForeground));
  addDisposer(appLifecycle.subscribeToBackground(updateWatch));
  addDisposer(() => {
    leases.clear();
    stopWatch();
  });

  return {
    getState,
    subscribe,
    acquireWatch: () => acquireLease(),
    acquireBackgroundWatch: acquireLease,
    async requestFix(signal) {
      await refreshAccess();
      if (getState().access === 'undetermined') await promptForPermission();
      return waitForFix(signal);
    },
    requestAccess() {
      const { access } = getState();
      if (access === 'undetermined') return promptForPermission();
      return access === 'serviceOff' ? provider.openServiceSettings() : linking.openSettings();
    },
  };
}
