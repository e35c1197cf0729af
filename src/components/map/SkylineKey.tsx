import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { getMapColors } from '@/services/theme/mapColors';

const VIEWS = ['clear', 'partlyHidden', 'hidden'] as const;

/** Names the colours of the skyline layer. */
export function SkylineKey(): ReactElement {
  const { t } = useFormatter();
  const theme = useTheme();
  const { colors } = theme;
  return (
    <View
      accessible
      style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {VIEWS.map((view) => (
        <View key={view} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: getMapColors(theme).skyline[view],
                borderColor: colors.textSecondary,
              },
            ]}
          />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.text}>
            {t(`map.skyline.${view}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    marginHorizontal: 12,
    marginVertical: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 12, borderRadius: 6, borderWidth: 1 },
  text: { fontSize: 12 },
});
