import type { ReactElement } from 'react';

import { LocationMap } from '@/components/map/LocationMap';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationTitle, preventLineBreaks } from '@/services/i18n/labels';
import { formatVerdictNote } from '@/services/i18n/summaryText';
import { formatLimitDistance } from '@/services/i18n/verdictText';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { findNearestSafeTown, type SafeTown } from '@/services/verdict/safeTown';

function SafeTownRow({ eclipse, town }: { eclipse: Eclipse; town: SafeTown }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const navigation = useAppNavigation();
  const circumstances = getCircumstances(eclipse, town.location);
  const route = `${format.formatDistance(town.distanceKm)} ${format.formatCompassPoint(town.bearingDeg)}`;
  const summary = formatVerdictNote(format, getLocationSummary(eclipse, town.location)) ?? '';
  const phase = t(`summary.phase.${circumstances.verdict === 'annular' ? 'annular' : 'total'}`);
  return (
    <ListRow
      title={`${formatLocationTitle(format, town.location)} · ${preventLineBreaks(route)}`}
      subtitle={t('detail.safeTown', { duration: preventLineBreaks(summary), phase })}
      leading={<VerdictGlyph verdict={circumstances.verdict} />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() =>
        navigation.push('PlaceDetail', { location: town.location, eclipseId: eclipse.id })
      }
    />
  );
}

/** The location on a small map, with its distance to the limit and the nearest safe town. */
export function PathCard({
  eclipse,
  location,
}: {
  eclipse: Eclipse;
  location: ObserverLocation;
}): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const navigation = useAppNavigation();
  const { limit, mismatch, source, verdict } = getCircumstances(eclipse, location);
  const isDistanceInBanner = mismatch !== null || (verdict === 'limit' && source === 'computed');
  const safeTown = findNearestSafeTown(eclipse, location);
  return (
    <Section
      title={t('detail.path')}
      accessory={
        limit &&
        !isDistanceInBanner && (
          <AppText variant="caption" color="textSecondary">
            {formatLimitDistance(format, limit)}
          </AppText>
        )
      }
    >
      <ListCard>
        <LocationMap
          eclipse={eclipse}
          location={location}
          safeTown={safeTown?.location ?? null}
          onPress={() => navigation.push('Map', { location, eclipseId: eclipse.id })}
        />
        {safeTown && <SafeTownRow eclipse={eclipse} town={safeTown} />}
      </ListCard>
    </Section>
  );
}
