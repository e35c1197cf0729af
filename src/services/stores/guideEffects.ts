import type { GuideTarget } from '@/services/alerts/alertSelection';
import {
  type Cue,
  CUE_DELIVERIES,
  getSingleCueKey,
  isTickGap,
  planCue,
} from '@/services/guide/cuePlanner';
import { formatCueSpeech } from '@/services/guide/cueSpeech';
import { type GuideState, isLivePhase } from '@/services/guide/guideState';
import { MAX_FIX_AGE_MS } from '@/services/safety/presence';

import type { AlertsStore } from './alertsStore';
import type { FormatterStore } from './formatterStore';
import type { LiveGuideSnapshot } from './liveGuideSnapshot';
import type { PositionStore } from './positionStore';
import type { StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';
import type { VoiceStore } from './voiceStore';

export interface GuideEffectSinks {
  alerts: AlertsStore;
  formatter: FormatterStore;
  position: PositionStore;
  userData: UserDataStore;
  voice: VoiceStore;
}

/** Returns a setter that holds one lease from `acquire` while its argument is true. */
function createLeaseSwitch(acquire: () => () => void): (isHeld: boolean) => void {
  let wasHeld = false;
  let release: (() => void) | undefined;
  return (isHeld) => {
    if (isHeld === wasHeld) return;
    wasHeld = isHeld;
    if (isHeld) release = acquire();
    else release?.();
  };
}

/** The location whose totality alerts replace those of the saved places, if it will stay valid. */
function findGuideTarget(snapshot: LiveGuideSnapshot): GuideTarget | null {
  const { guide, isRunning, isForeground, hasReminder } = snapshot;
  if (!guide || !isLivePhase(guide.state.phase)) return null;
  const { eclipse, location, conditions } = guide.site;
  if (conditions.source === 'assumed') return null;

  // A suspended process cannot restore the alerts of a user who then travels into the path.
  const { centralPhase, visible } = conditions.circumstances;
  const hasTimeToTravel = (visible?.peak.timeMs ?? 0) - guide.state.nowMs > MAX_FIX_AGE_MS;
  if (!isRunning && !isForeground && !centralPhase && hasTimeToTravel) return null;
  return { eclipse, location, hasFilterReminder: hasReminder };
}

/** Returns a function that applies each snapshot to the voice, the watch, the display and the alerts. */
export function createGuideEffects(
  { services, addDisposer }: StoreContext,
  { alerts, formatter, position, userData, voice }: GuideEffectSinks,
): (snapshot: LiveGuideSnapshot) => void {
  const holdWatch = createLeaseSwitch(position.acquireWatch);
  const holdWakeLock = createLeaseSwitch(() => services.screenWakeLock.acquireLock());
  const holdBackgroundWatch = createLeaseSwitch(() => {
    const { t } = formatter.getState();
    const notification = { title: t('guide.service.title'), body: t('guide.service.body') };
    return position.acquireBackgroundWatch(notification);
  });
  addDisposer(() => holdWakeLock(false));
  /** The state that the voice last described; null while it is not running. */
  let spokenState: GuideState | null = null;
  const givenCueKeys = new Set<string>();

  function planNewCue(previous: GuideState | null, current: GuideState): Cue | null {
    // After a correction of the clock, the same cue is rightly due again.
    if (!previous || isTickGap(previous.nowMs, current.nowMs)) givenCueKeys.clear();
    const cue = planCue(previous, current);
    const key = cue && getSingleCueKey(cue);
    if (key === null) return cue;
    if (givenCueKeys.has(key)) return null;
    givenCueKeys.add(key);
    return cue;
  }

  function speakCue({ guide, isRunning, backgroundProblem }: LiveGuideSnapshot): void {
    const previous = spokenState;
    spokenState = isRunning ? (guide?.state ?? null) : null;
    if (!guide || !(isRunning || previous)) return;

    const cue = planNewCue(previous, guide.state);
    const isForegroundRequired = backgroundProblem !== null;
    const text =
      cue && formatCueSpeech(formatter.getState(), cue, { ...guide, isForegroundRequired });
    const isMuted = !userData.getState().settings.isVoiceEnabled;
    if (cue && text) voice.deliverCue(text, CUE_DELIVERIES[cue.kind], isMuted);
    else if (!isRunning) services.speechSynthesizer.stopSpeech();
  }

  return (snapshot) => {
    speakCue(snapshot);
    alerts.setGuideTarget(findGuideTarget(snapshot));
    // Taken anew on each return to the foreground, because Android may have replaced the window.
    holdWakeLock(snapshot.isRunning && snapshot.isForeground);
    holdBackgroundWatch(snapshot.isRunning);
    holdWatch(snapshot.isEclipseLive);
  };
}
