import type { ReactElement } from 'react';

import { LocationMap } from '@/components/map/LocationMap';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLimitDistance } from '@/services/i18n/verdictText';
import { getCircumstances } from '@/services/verdict/circumstances';

/** The location on a small map, with its distance to the limit. */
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
          onPress={() => navigation.push('Map', { location, eclipseId: eclipse.id })}
        />
      </ListCard>
    </Section>
  );
}
