import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { SavedPlace } from '@/db/savedPlaces';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { listAlertProblems } from '@/services/alerts/alertStatus';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';

import { DeliveryProblemNotice } from './DeliveryProblemNotice';

const MAX_NAMED_PLACE_COUNT = 5;

function OverLimitNotice({ savedPlaces }: { savedPlaces: SavedPlace[] }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const namedPlaces = savedPlaces
    .slice(0, MAX_NAMED_PLACE_COUNT)
    .map((savedPlace) => formatSavedPlaceTitle(format, savedPlace))
    .join(', ');
  const unnamedCount = savedPlaces.length - MAX_NAMED_PLACE_COUNT;
  const places =
    unnamedCount > 0
      ? t('alerts.problem.overLimit.more', { places: namedPlaces, count: unnamedCount })
      : namedPlaces;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('alerts.problem.overLimit.title', { count: savedPlaces.length })}
      message={t('alerts.problem.overLimit.message', { places })}
    />
  );
}

/** The most serious reason why an alert may not arrive. Renders nothing without a problem. */
export function AlertProblemNotice(): ReactElement | null {
  const status = useAlertStatus();
  const problem = status && listAlertProblems(status).at(0);
  if (!problem) return null;
  return problem.type === 'overLimit' ? (
    <OverLimitNotice savedPlaces={problem.savedPlaces} />
  ) : (
    <DeliveryProblemNotice problem={problem.type} />
  );
}
