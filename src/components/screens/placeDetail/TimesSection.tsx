import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { EventRow } from '@/components/verdict/EventRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { VisibleEclipse } from '@/services/verdict/types';

interface TimesSectionProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
}

export function TimesSection({ eclipse, location, visible }: TimesSectionProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { utcOffsetMinutes } = getCircumstances(eclipse, location);
  return (
    <Section
      title={t('detail.times')}
      accessory={
        <AppText variant="caption" color="textSecondary">
          {t('detail.localTime', {
            date: format.formatDate(visible.interval.startMs, utcOffsetMinutes, 'day'),
            offset: format.formatUtcOffset(utcOffsetMinutes),
          })}
        </AppText>
      }
    >
      <ListCard>
        {visible.events.map((event) => (
          <EventRow key={event.name} eclipse={eclipse} location={location} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}
