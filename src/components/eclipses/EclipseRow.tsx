import type { ReactElement } from 'react';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatEclipseOverview } from '@/services/i18n/eclipseText';
import { formatTitleWithDate } from '@/services/i18n/labels';

import { Globe } from './Globe';
import { PlaceVerdict } from './PlaceVerdict';

const GLOBE_ROW_SIZE = 48;

export interface EclipseAtLocation {
  eclipse: Eclipse;
  /** When given, the date is its local date, and its verdict is shown. */
  location: ObserverLocation | null;
}

interface EclipseRowProps extends EclipseAtLocation {
  isSelected?: boolean;
  onPress(): void;
}

export function EclipseRow({
  eclipse,
  location,
  isSelected,
  onPress,
}: EclipseRowProps): ReactElement {
  const format = useFormatter();
  const typeName = format.t(`common.eclipseType.${eclipse.type}`);
  return (
    <DenseText>
      <ListRow
        title={formatTitleWithDate(format, typeName, eclipse, location)}
        footer={
          <>
            {location && <PlaceVerdict eclipse={eclipse} location={location} />}
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {formatEclipseOverview(format, eclipse)}
            </AppText>
          </>
        }
        leading={<Globe eclipse={eclipse} size={GLOBE_ROW_SIZE} />}
        isSelected={isSelected}
        onPress={onPress}
      />
    </DenseText>
  );
}
