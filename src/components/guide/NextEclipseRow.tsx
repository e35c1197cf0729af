import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { GuideSite } from '@/services/guide/guideSite';
import { formatLocalEclipseDate, preventLineBreaks } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { findNotableEclipse, getEclipseExpiryMs } from '@/services/verdict/eclipseSchedule';
import { getLocationSummary } from '@/services/verdict/locationSummary';

const GLYPH_SIZE = 32;

/** Leads from the end of one eclipse to the next that the site sees, if the catalogue has one. */
export function NextEclipseRow({ site }: { site: GuideSite }): ReactElement | null {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const { location } = site;
  const eclipse = findNotableEclipse(location, getEclipseExpiryMs(site.eclipse));
  if (!eclipse) return null;

  const summary = getLocationSummary(eclipse, location);
  const date = preventLineBreaks(formatLocalEclipseDate(format, eclipse, location));
  return (
    <Card>
      <ListRow
        title={format.t('guide.nextEclipse', { date })}
        subtitle={formatLocationSummary(format, summary).headline}
        leading={<VerdictGlyph verdict={summary.symbolVerdict} size={GLYPH_SIZE} />}
        trailing={<Chevron />}
        onPress={() => navigation.replace('PlaceDetail', { location, eclipseId: eclipse.id })}
      />
    </Card>
  );
}
