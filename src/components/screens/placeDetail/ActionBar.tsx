import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import type { Action } from '../../ui/Notice';
import { FONTS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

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
