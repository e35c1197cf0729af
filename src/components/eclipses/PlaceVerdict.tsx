import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { formatPlaceVerdict } from '@/services/i18n/eclipseText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';

interface PlaceVerdictProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

export function PlaceVerdict({ eclipse, location }: PlaceVerdictProps): ReactElement {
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
