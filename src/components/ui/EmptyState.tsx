import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { Action } from '@/services/stores/toastStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const DRAWING_SIZE = 148;
const ICON_SIZE_FRACTION = 0.22;

interface EmptyStateProps {
  /** Null omits the drawing. */
  icon: IconName | null;
  title: string;
  message?: string;
  action?: Action;
}

interface EmptyStateDrawingProps {
  icon: IconName;
  size?: number;
}

export function EmptyStateDrawing({
  icon,
  size = DRAWING_SIZE,
}: EmptyStateDrawingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={size} height={size} viewBox="-74 -74 148 148">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.5} stopColor={colors.sun} stopOpacity={0.3} />
            <Stop offset={0.7} stopColor={colors.sun} stopOpacity={0.08} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={74} fill={`url(#${gradientId})`} />
        <Circle
          r={64}
          fill="none"
          stroke={colors.track}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        <Circle cx={-45} cy={45} r={2.5} fill={colors.textSecondary} />
        <Circle cx={2} cy={-2} r={40} fill={colors.sun} />
        <Circle r={40} fill={colors.surface} stroke={colors.border} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={size * ICON_SIZE_FRACTION} color="accent" />
      </View>
    </View>
  );
}

/** An empty, offline, denied or error state: a drawing, one sentence and one next action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <EmptyStateDrawing icon={icon} />}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingBottom: 32,
  },
  drawing: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
  message: { maxWidth: 320 },
  action: { marginTop: 12, minWidth: 200 },
});
