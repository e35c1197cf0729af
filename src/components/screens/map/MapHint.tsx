import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';

import { MapPanel } from './MapPanel';

/** Shown instead of the pin card until the first pin. */
export function MapHint(): ReactElement {
  const { t } = useFormatter();
  return (
    <MapPanel>
      <View style={styles.hint}>
        <Icon name="location-outline" size={18} color="accent" />
        <AppText color="textSecondary" style={styles.text}>
          {t('map.hint')}
        </AppText>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
