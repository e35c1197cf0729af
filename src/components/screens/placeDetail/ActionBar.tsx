import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import { useTheme } from '@/hooks/useTheme';
import type { Action } from '@/services/stores/toastStore';

export function ActionBar({ actions }: { actions: (Action & { icon: IconName })[] }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  action: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 8 },
  label: { fontFamily: FONTS.medium },
});
