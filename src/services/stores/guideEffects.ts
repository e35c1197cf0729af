import { CUE_DELIVERIES, planCue } from '@/services/guide/cuePlanner';
import { formatCueSpeech } from '@/services/guide/cueSpeech';
import { type GuideState, isLivePhase } from '@/services/guide/guideState';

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

  function speakCue({ guide, isRunning, backgroundProblem }: LiveGuideSnapshot): void {
    const previous = spokenState;
    spokenState = isRunning ? (guide?.state ?? null) : null;
    if (!guide || !(isRunning || previous)) return;

    const cue = planCue(previous, guide.state);
    const isForegroundRequired = backgroundProblem !== null;
    const text =
      cue && formatCueSpeech(formatter.getState(), cue, { ...guide, isForegroundRequired });
    const isMuted = !userData.getState().settings.isVoiceEnabled;
    if (cue && text) voice.deliverCue(text, CUE_DELIVERIES[cue.kind], isMuted);
    else if (!isRunning) services.speechSynthesizer.stopSpeech();
  }

  function updateAlerts({ guide, hasReminder }: LiveGuideSnapshot): void {
    // An assumed location must not cancel the alerts of the place where the user really is.
    if (!guide || guide.site.conditions.source === 'assumed' || !isLivePhase(guide.state.phase)) {
      return alerts.setGuideTarget(null);
    }
    const { eclipse, location } = guide.site;
    alerts.setGuideTarget({ eclipse, location, hasFilterReminder: hasReminder });
  }

  return (snapshot) => {
    speakCue(snapshot);
    updateAlerts(snapshot);
    // Taken anew on each return to the foreground, because Android may have replaced the window.
    holdWakeLock(snapshot.isRunning && snapshot.isForeground);
    holdBackgroundWatch(snapshot.isRunning);
    holdWatch(snapshot.isEclipseLive);
  };
}
