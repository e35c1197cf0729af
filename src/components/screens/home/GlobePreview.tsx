import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Globe } from '@/components/eclipses/Globe';
import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLongestDuration } from '@/services/i18n/eclipseText';

const GLOBE_PREVIEW_SIZE = 124;

/** The whole path, for a user who has no place to centre a map on. */
export function GlobePreview({
  eclipse,
  onPress,
}: {
  eclipse: Eclipse;
  onPress(): void;
}): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const duration = formatLongestDuration(format, eclipse);
  return (
    <Touchable aria-label={t('home.globe.open')} onPress={onPress}>
      <Card style={styles.card}>
        <Globe eclipse={eclipse} size={GLOBE_PREVIEW_SIZE} />
        <View style={styles.text}>
          <DenseText>
            <AppText variant="label">{t(`home.globe.${eclipse.type}`)}</AppText>
            {duration !== null && (
              <AppText variant="caption" color="textSecondary">
                {duration}
              </AppText>
            )}
            <AppText variant="button" color="accent" style={styles.action}>
              {t('home.globe.open')}
            </AppText>
          </DenseText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  text: { flex: 1, gap: 2 },
  action: { marginTop: 8 },
});
