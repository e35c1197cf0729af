import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EclipseAtLocation } from '@/components/eclipses/EclipseRow';
import { Globe } from '@/components/eclipses/Globe';
import { PlaceVerdict } from '@/components/eclipses/PlaceVerdict';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatEclipseOverview } from '@/services/i18n/eclipseText';
import { formatTitleWithDate } from '@/services/i18n/labels';
import { getEclipseColorToken } from '@/services/theme/colors';

const GLOBE_HEIGHT_RATIO = 0.28;
const MAX_GLOBE_SIZE = 280;

export function FeaturedEclipseCard({
  eclipse,
  location,
  onPress,
}: EclipseAtLocation & { onPress(): void }): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const colorToken = getEclipseColorToken(eclipse.type);
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, { borderColor: colors[colorToken] }]}>
        <View style={styles.globe}>
          <Globe eclipse={eclipse} size={Math.min(height * GLOBE_HEIGHT_RATIO, MAX_GLOBE_SIZE)} />
        </View>
        <AppText variant="title" color={colorToken}>
          {formatTitleWithDate(
            format,
            format.t(`common.eclipseType.${eclipse.type}`),
            eclipse,
            location,
          )}
        </AppText>
        {location && <PlaceVerdict eclipse={eclipse} location={location} />}
        <AppText variant="caption" color="textSecondary">
          {formatEclipseOverview(format, eclipse)}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16, marginHorizontal: SCREEN_MARGIN, marginBottom: 16 },
  globe: { alignItems: 'center', marginBottom: 8 },
});
