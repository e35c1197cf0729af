import { type ReactElement, useDeferredValue } from 'react';

import { DenseText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictSummary } from '@/components/verdict/VerdictChip';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationSubtitle, formatLocationTitle } from '@/services/i18n/labels';
import { getLocationSummary } from '@/services/verdict/locationSummary';

interface SearchResultRowProps {
  location: ObserverLocation;
  /** Null until the user has chosen an eclipse. */
  eclipse: Eclipse | null;
  onSelect(location: ObserverLocation): void;
}

export function SearchResultRow({
  location,
  eclipse,
  onSelect,
}: SearchResultRowProps): ReactElement {
  const format = useFormatter();
  // The initial value of null puts the row on screen before its verdict is computed.
  const chipEclipse = useDeferredValue(eclipse, null);
  return (
    <DenseText>
      <ListRow
        title={formatLocationTitle(format, location)}
        subtitle={formatLocationSubtitle(format, location)}
        leading={
          <Icon
            name={location.kind === 'place' ? 'location-outline' : 'locate-outline'}
            color="textSecondary"
          />
        }
        trailing={
          chipEclipse && <VerdictSummary summary={getLocationSummary(chipEclipse, location)} />
        }
        onPress={() => onSelect(location)}
      />
    </DenseText>
  );
}
