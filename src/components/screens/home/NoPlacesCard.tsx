import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SCREEN_MARGIN } from '../../ui/theme';

export function NoPlacesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <EmptyState icon="bookmark-outline" title={t('home.empty')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN },
});
