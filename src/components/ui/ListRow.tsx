import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

import { AppText } from './AppText';
import { getSurfaceStyles } from './colorStyles';

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  /** Follows the title on its line, such as the star of the primary place. */
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  /** Shown below the subtitle. */
  footer?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  footer,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const surfaceStyles = getSurfaceStyles(useTheme());
  const titleText = (
    <AppText variant="label" color={titleColor} style={styles.title}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.text}>
        {titleAccessory ? (
          <View style={styles.titleLine}>
            {titleText}
            {titleAccessory}
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {footer}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && surfaceStyles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  leading: { minWidth: 28, alignItems: 'center' },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
