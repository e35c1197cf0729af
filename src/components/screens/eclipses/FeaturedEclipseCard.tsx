import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EclipseFacts, type EclipseFactsProps } from '@/components/eclipses/EclipseFacts';
import { Globe } from '@/components/eclipses/Globe';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatTitleWithDate } from '@/services/i18n/labels';
import { getEclipseColorToken } from '@/services/theme/colors';

const GLOBE_HEIGHT_RATIO = 0.28;

export function FeaturedEclipseCard({
  eclipse,
  location,
  onPress,
}: EclipseFactsProps & { onPress(): void }): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const colorToken = getEclipseColorToken(eclipse.type);
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, { borderColor: colors[colorToken] }]}>
        <View style={styles.globe}>
          <Globe eclipse={eclipse} size={height * GLOBE_HEIGHT_RATIO} />
        </View>
        <AppText variant="title" color={colorToken}>
          {formatTitleWithDate(
            format,
            format.t(`common.eclipseType.${eclipse.type}`),
            eclipse,
            location,
          )}
        </AppText>
        <EclipseFacts eclipse={eclipse} location={location} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16, marginHorizontal: SCREEN_MARGIN, marginBottom: 16 },
  globe: { alignItems: 'center', marginBottom: 8 },
});
