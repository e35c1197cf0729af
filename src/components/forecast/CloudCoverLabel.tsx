import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useForecast } from '@/hooks/useForecast';
import { useFormatter } from '@/hooks/useFormatter';
import { getPeakCloud } from '@/services/forecast/forecastState';

import { SKY_CONDITION_ICONS } from './skyConditionIcons';

interface CloudCoverLabelProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

/** The cloud cover at the maximum, for a list row. It renders nothing while there is no value. */
export function CloudCoverLabel({ eclipse, location }: CloudCoverLabelProps): ReactElement | null {
  const format = useFormatter();
  const { state } = useForecast(eclipse, location);
  const cloud = getPeakCloud(state);
  if (!cloud) return null;

  const { condition, isStale, totalPercent } = cloud;
  const icon = SKY_CONDITION_ICONS[condition];
  const percent = format.formatPercent(totalPercent, 0);
  return (
    <View
      accessible
      aria-label={format.t(isStale ? 'forecast.staleRowLabel' : 'forecast.rowLabel', { percent })}
      style={styles.label}
    >
      <Icon name={icon.name} size={15} color={isStale ? 'textSecondary' : icon.color} />
      <AppText variant="caption" color={isStale ? 'textSecondary' : 'textPrimary'}>
        {format.t(isStale ? 'forecast.staleCloud' : 'forecast.cloud', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
