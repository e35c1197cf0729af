import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { SavedPlace } from '@/db/savedPlaces';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useDeliveryProblemAction } from '@/hooks/useDeliveryProblemAction';
import { useFormatter } from '@/hooks/useFormatter';
import { listAlertProblems } from '@/services/alerts/alertStatus';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';

const MAX_NAMED_PLACE_COUNT = 5;

const PROBLEM_ICONS: Record<DeliveryProblem, IconName> = {
  denied: 'notifications-off-outline',
  undetermined: 'notifications-outline',
  inexact: 'alarm-outline',
  soundOff: 'volume-mute-outline',
  silentChannel: 'volume-mute-outline',
  doNotDisturb: 'moon-outline',
  failed: 'alert-circle-outline',
};

function DeliveryNotice({ type }: { type: DeliveryProblem }): ReactElement {
  const { t } = useFormatter();
  const action = useDeliveryProblemAction(type);
  return (
    <Notice
      icon={PROBLEM_ICONS[type]}
      color={type === 'failed' ? 'danger' : 'accent'}
      title={t(`alerts.problem.${type}.title`)}
      message={t(`alerts.problem.${type}.message`)}
      action={action}
    />
  );
}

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
    <DeliveryNotice type={problem.type} />
  );
}
