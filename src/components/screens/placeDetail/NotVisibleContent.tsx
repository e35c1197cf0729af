import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocalEclipseDate, preventLineBreaks } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { findLaterCentralEclipse, findNotableEclipse } from '@/services/verdict/eclipseSchedule';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { MS_PER_MINUTE } from '@/utils/time';

import { LaterEclipseRow } from './LaterEclipseRow';

interface NotVisibleContentProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  onEclipseChange(eclipse: Eclipse): void;
}

/** Says why nothing is visible, and links to the eclipses that are. */
export function NotVisibleContent(props: NotVisibleContentProps): ReactElement {
  const { eclipse, location, onEclipseChange } = props;
  const format = useFormatter();
  const summary = getLocationSummary(eclipse, location);
  const { verdict, explanation } = formatLocationSummary(format, summary);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const nextEclipse = findNotableEclipse(location, nowMs);
  const laterCentralEclipse = findLaterCentralEclipse(eclipse, location, nowMs);
  const action = nextEclipse && {
    label: format.t('detail.nextEclipse', {
      date: preventLineBreaks(formatLocalEclipseDate(format, nextEclipse, location)),
    }),
    onPress: () => onEclipseChange(nextEclipse),
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.switcher}>
        <EclipseSwitcher {...props} />
      </View>
      <EmptyState
        icon={summary.circumstances.geometricType === 'none' ? 'sunny-outline' : 'moon-outline'}
        title={verdict}
        message={explanation ?? ''}
        action={action ?? undefined}
      />
      {laterCentralEclipse !== nextEclipse && <LaterEclipseRow {...props} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingTop: 4 },
  switcher: { alignItems: 'center' },
});
