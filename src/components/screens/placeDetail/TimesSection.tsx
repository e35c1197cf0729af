import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const figures = [
    { label: t('detail.obscuration'), value: format.formatPercent(visible.obscurationPercent) },
    { label: t('detail.magnitude'), value: format.formatNumber(visible.magnitude, 3) },
    { label: t('detail.elevation'), value: `${Math.round(location.elevationM)} m` },
  ];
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
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={styles.figure}>
              <AppText variant="label">{value}</AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
