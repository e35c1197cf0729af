import { useIsFocused } from '@react-navigation/native';

import {
  type CountdownText,
  formatCountdown,
  formatInstruction,
  type InstructionTopic,
  type TitledText,
} from '@/services/guide/guideLabels';
import { isEclipseDay } from '@/services/guide/guideSchedule';
import type { GuideSite } from '@/services/guide/guideSite';
import { type FilterSignal, isLivePhase } from '@/services/guide/guideState';
import type { LiveGuideSnapshot } from '@/services/stores/liveGuideSnapshot';

import { useFocusedStore } from './useFocusedStore';
import { useFormatter } from './useFormatter';
import { useLocationTitle } from './useLocationTitle';
import { useStores } from './useStores';

/** `selector` must return a value that is stable from tick to tick while nothing has changed. */
export function useLiveGuide<Selection>(
  selector: (snapshot: LiveGuideSnapshot) => Selection,
): Selection {
  return useFocusedStore(useStores().liveGuide, selector);
}

/** The guide's site on the day of its eclipse, and null on any other day. */
export function useEclipseDaySite(): GuideSite | null {
  return useLiveGuide(({ guide }) =>
    guide && isEclipseDay(guide.site.conditions.circumstances, guide.state.nowMs)
      ? guide.site
      : null,
  );
}

/**
 * False for a covered screen and in the background. Both are shown again before any code runs (in a
 * swipe back, or as the system's snapshot), so they must hold no time-dependent value.
 */
function useIsScreenCurrent(): boolean {
  const isForeground = useLiveGuide((snapshot) => snapshot.isForeground);
  return useIsFocused() && isForeground;
}

function selectTopic({ guide, isRunning }: LiveGuideSnapshot): InstructionTopic {
  if (!guide || !isLivePhase(guide.state.phase)) return 'notLive';
  const { instruction } = guide.state;
  return instruction === 'cannotRevoke' && !isRunning ? 'stopped' : instruction;
}

/** The instruction as a screen shows it. A screen that is not current never says "glasses off". */
export function useInstruction(): TitledText & { signal: FilterSignal } {
  const format = useFormatter();
  const isCurrent = useIsScreenCurrent();
  const liveSignal = useLiveGuide(({ guide }) => guide?.state.signal ?? 'filtered');
  const liveTopic = useLiveGuide(selectTopic);
  const isMasked = !isCurrent && liveTopic === 'totality';
  const signal = isMasked ? 'filtered' : liveSignal;
  return { signal, ...formatInstruction(format, signal, isMasked ? 'notLive' : liveTopic) };
}

/** Null once no milestone is left. A screen that is not current shows no figure. */
export function useGuideCountdown(): CountdownText | null {
  const format = useFormatter();
  const isCurrent = useIsScreenCurrent();
  const milestone = useLiveGuide(({ guide }) => guide?.state.countdownMilestone);
  const nowMs = useLiveGuide(({ guide }) => (isCurrent ? guide?.state.nowMs : undefined));
  if (!milestone) return null;
  if (nowMs !== undefined) return formatCountdown(format, milestone, nowMs);
  const label = format.t('guide.title');
  return { label, value: '–:––', sentence: label };
}

/** Whether the guide withholds "glasses off" until it knows where the user is. */
export function useNeedsPosition(): boolean {
  return useLiveGuide((snapshot) => ['unconfirmed', 'fixRequired'].includes(selectTopic(snapshot)));
}

/** Whether an unfiltered interval lies ahead whose end only the screen in front could announce. */
export function useNeedsForeground(): boolean {
  return useLiveGuide(
    ({ guide, isRunning, backgroundProblem }) =>
      isRunning &&
      backgroundProblem !== null &&
      ['beforeTotality', 'verifying', 'totality'].includes(guide?.state.instruction ?? ''),
  );
}

/** The name of a saved place near `site`, else the title of its own location. */
export function useGuideTitle(site: GuideSite): string {
  return useLocationTitle(useLiveGuide(({ guide }) => guide?.namingLocation) ?? site.location);
}
