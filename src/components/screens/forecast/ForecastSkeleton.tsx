import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const BAR_KEYS = [0, 1, 2, 3, 4, 5, 6];
const ROW_KEYS = [0, 1, 2];

/** The outline of the report while the first response is awaited. */
export function ForecastSkeleton(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfacePressed };
  return (
    <>
      <View style={styles.status} aria-live="polite">
        <AppText variant="title" color="textSecondary" style={styles.statusText}>
          {t('forecast.loading')}
        </AppText>
        <ActivityIndicator color={colors.accent} />
      </View>
      <Card isPadded aria-hidden>
        <View style={[styles.title, fill]} />
        <View style={styles.bars}>
          {BAR_KEYS.map((key) => (
            <View key={key} style={[styles.bar, fill]} />
          ))}
        </View>
      </Card>
      <Card isPadded aria-hidden>
        <View style={[styles.title, fill]} />
        {ROW_KEYS.map((key) => (
          <View key={key} style={[styles.row, fill]} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 70, flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
  title: { width: 120, height: 20, borderRadius: 6 },
  bars: { flexDirection: 'row', gap: 14, paddingTop: 100 },
  bar: { flex: 1, height: 128, borderRadius: 6 },
  row: { height: 32, marginTop: 24, borderRadius: 8 },
});
