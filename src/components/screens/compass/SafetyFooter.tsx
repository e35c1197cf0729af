import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

/** Fixed below the content, so that the warning is visible whenever the arrow is. */
export function SafetyFooter(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { borderColor: colors.border, paddingBottom: Math.max(insets.bottom, 10) },
      ]}
    >
      <Icon name="glasses-outline" size={18} color="accent" />
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t('compass.safety')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
  },
  text: { flexShrink: 1, fontSize: 12 },
});
