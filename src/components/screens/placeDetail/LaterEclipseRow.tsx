import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocalEclipseDate, preventLineBreaks } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { findLaterCentralEclipse } from '@/services/verdict/eclipseSchedule';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { MS_PER_MINUTE } from '@/utils/time';

interface LaterEclipseRowProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  onEclipseChange(eclipse: Eclipse): void;
}

/** Links to the next total or annular eclipse at `location`, if the catalogue has one. */
export function LaterEclipseRow({
  eclipse,
  location,
  onEclipseChange,
}: LaterEclipseRowProps): ReactElement | null {
  const format = useFormatter();
  const laterEclipse = findLaterCentralEclipse(eclipse, location, useCurrentTimeMs(MS_PER_MINUTE));
  if (!laterEclipse) return null;
  const summary = getLocationSummary(laterEclipse, location);
  return (
    <Card>
      <ListRow
        title={format.t('detail.laterEclipse', {
          date: preventLineBreaks(formatLocalEclipseDate(format, laterEclipse, location)),
        })}
        subtitle={formatLocationSummary(format, summary).headline}
        leading={<VerdictGlyph verdict={summary.symbolVerdict} />}
        trailing={<Chevron />}
        onPress={() => onEclipseChange(laterEclipse)}
      />
    </Card>
  );
}
