import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactElement;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row toggles `value`, and screen readers announce it as one switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{ false: colors.track, true: colors.sun }}
              thumbColor={isDark ? colors.textPrimary : colors.surface}
              ios_backgroundColor={colors.track}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
