import type { ReactElement } from 'react';

import type { ObserverLocation } from '@/db/observerLocation';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { findPlaceDeliveryProblem } from '@/services/alerts/alertStatus';

import { DeliveryProblemLink, DeliveryProblemNotice } from './DeliveryProblemNotice';

interface PlaceAlertNoticeProps {
  location: ObserverLocation;
  /** Renders a one-line link instead of a card. */
  isCompact: boolean;
}

/** Why the alerts of `location` may not arrive. Renders nothing where it has none turned on. */
export function PlaceAlertNotice({
  location,
  isCompact,
}: PlaceAlertNoticeProps): ReactElement | null {
  const problem = findPlaceDeliveryProblem(useAlertStatus(), location);
  if (!problem) return null;
  return isCompact ? (
    <DeliveryProblemLink problem={problem} />
  ) : (
    <DeliveryProblemNotice problem={problem} />
  );
}
