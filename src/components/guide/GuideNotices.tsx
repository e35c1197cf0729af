import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useClearClockAction, useClockErrorMs } from '@/hooks/useClockCheck';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide, useNeedsPosition } from '@/hooks/useLiveGuide';
import { useLocationAccess, useLocationAccessAction } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';
import { formatClockProblem, formatObservation } from '@/services/guide/guideLabels';
import type { GuideSite } from '@/services/guide/guideSite';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { getLocationSummary } from '@/services/verdict/locationSummary';

export function ClockNotice(): ReactElement | null {
  const format = useFormatter();
  const errorMs = useClockErrorMs();
  const action = useClearClockAction();
  if (errorMs === null) return null;
  return (
    <Notice
      icon="time-outline"
      color="danger"
      {...formatClockProblem(format, errorMs)}
      action={action}
    />
  );
}

/** Offers to undo "I am here", or says why the guide does not follow the user. */
export function PositionNotice({ site }: { site: GuideSite }): ReactElement | null {
  const { t } = useFormatter();
  const { liveGuide } = useStores();
  const access = useLocationAccess();
  const accessAction = useLocationAccessAction();
  const isPromptShown = useNeedsPosition();
  const { source } = site.conditions;

  if (source === 'userConfirmation') {
    return (
      <Notice
        icon="location-outline"
        title={t('guide.presence.confirmedTitle')}
        message={t('guide.presence.confirmedMessage')}
        action={{ label: t('guide.presence.undo'), onPress: liveGuide.undoConfirmation }}
      />
    );
  }
  if (source !== 'assumed' || isPromptShown || access === null || access === 'granted') return null;
  return (
    <Notice
      icon="navigate-outline"
      title={t(`position.problem.${access}.title`)}
      message={t(`position.problem.${access}.message`)}
      action={accessAction}
    />
  );
}

/** Why the site has no safe moment, and what the terrain or a low Sun does to its view. */
export function SiteNotices({ site }: { site: GuideSite }): ReactElement {
  const format = useFormatter();
  const summary = getLocationSummary(site.eclipse, site.location);
  const { view } = formatLocationSummary(format, summary);
  const topic = useLiveGuide(({ guide }) => {
    const instruction = guide?.state.instruction;
    const isNearLimit = instruction === 'limit' || instruction === 'nearLimit';
    return isNearLimit ? instruction : summary.circumstances.mismatch;
  });
  return (
    <>
      {topic && (
        <Notice
          icon="information-circle-outline"
          color="verdictLimit"
          title={format.t(`guide.explanation.${topic}.title`)}
          message={format.t(`guide.explanation.${topic}.message`)}
        />
      )}
      {view && (
        <Notice
          icon="trail-sign-outline"
          color="verdictAnnular"
          title={view.title}
          message={view.message}
        />
      )}
    </>
  );
}

export function ObservationNotice({ site }: { site: GuideSite }): ReactElement | null {
  const format = useFormatter();
  const observation = useLiveGuide(({ guide }) => guide?.state.observation);
  const text = observation && formatObservation(format, observation, site);
  return text ? <Notice icon="sparkles-outline" {...text} /> : null;
}
