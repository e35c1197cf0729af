import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyStateDrawing } from '../../ui/EmptyState';
import { SCREEN_MARGIN } from '../../ui/theme';

const DRAWING_SIZE = 96;

export function NoPlacesCard(): ReactElement {
  const { t } = useTranslation();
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
