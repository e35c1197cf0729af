import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyStateDrawing } from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';

const DRAWING_SIZE = 96;

export function NoPlacesCard(): ReactElement {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      <EmptyStateDrawing icon="bookmark-outline" size={DRAWING_SIZE} />
      <View accessible style={styles.text}>
        <DenseText>
          <AppText variant="label">{t('home.empty')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('home.emptyHint')}
          </AppText>
        </DenseText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    padding: 12,
  },
  text: { flex: 1, gap: 4 },
});
