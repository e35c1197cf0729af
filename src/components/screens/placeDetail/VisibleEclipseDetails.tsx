import type { ReactElement } from 'react';

import { RehearsalRow } from '@/components/guide/RehearsalRow';
import { Notice } from '@/components/ui/Notice';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatFilterRule } from '@/services/i18n/verdictText';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEclipse } from '@/services/verdict/types';

import { PathCard } from './PathCard';
import { TimesSection } from './TimesSection';
import { VerdictBanner } from './VerdictBanner';

interface VisibleEclipseDetailsProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
}

/** The verdict, then the rest in order of urgency: a safer town or a warning precedes the times. */
export function VisibleEclipseDetails({
  eclipse,
  location,
  visible,
}: VisibleEclipseDetailsProps): ReactElement {
  const format = useFormatter();
  const circumstances = getCircumstances(eclipse, location);
  const { title, message, hasUnfilteredInterval } = formatFilterRule(format, eclipse, location);
  const isNearLimit = circumstances.verdict === 'limit' || circumstances.mismatch !== null;

  const filterNotice = (
    <Notice
      icon="glasses-outline"
      title={title}
      message={message}
      color={hasUnfilteredInterval ? 'verdictTotal' : 'verdictAnnular'}
    />
  );
  const pathCard = <PathCard eclipse={eclipse} location={location} />;
  return (
    <>
      <VerdictBanner summary={getLocationSummary(eclipse, location)} />
      {isNearLimit && pathCard}
      {!hasUnfilteredInterval && filterNotice}
      <TimesSection eclipse={eclipse} location={location} visible={visible} />
      {hasUnfilteredInterval && filterNotice}
      {!isNearLimit && pathCard}
      <RehearsalRow eclipse={eclipse} location={location} />
    </>
  );
}
