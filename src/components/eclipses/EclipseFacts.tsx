import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import {
  formatEclipseCountries,
  formatLongestDuration,
  formatPlaceVerdict,
} from '@/services/i18n/eclipseText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';

export interface EclipseFactsProps {
  eclipse: Eclipse;
  /** When given, the date is its local date, and its verdict is shown. */
  location: ObserverLocation | null;
}

function PlaceVerdict({
  eclipse,
  location,
}: {
  eclipse: Eclipse;
  location: ObserverLocation;
}): ReactElement {
  const format = useFormatter();
  const title = useLocationTitle(location);
  const { symbolVerdict } = getLocationSummary(eclipse, location);
  return (
    <AppText
      variant={symbolVerdict === 'none' ? 'caption' : 'captionStrong'}
      color={VERDICT_COLOR_TOKENS[symbolVerdict]}
    >
      {formatPlaceVerdict(format, eclipse, location, title)}
    </AppText>
  );
}

/** The countries of an eclipse, its longest duration and one location's verdict. */
export function EclipseFacts({ eclipse, location }: EclipseFactsProps): ReactElement {
  const format = useFormatter();
  const duration = formatLongestDuration(format, eclipse);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {formatEclipseCountries(format, eclipse)}
      </AppText>
      {duration !== null && <AppText variant="caption">{duration}</AppText>}
      {location && <PlaceVerdict eclipse={eclipse} location={location} />}
    </>
  );
}
