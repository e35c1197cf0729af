import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Action } from '@/services/stores/toastStore';
import type { ColorToken } from '@/services/theme/colors';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Colours the icon and the border. Neutral by default. */
  color?: ColorToken;
  action?: Action;
}

export function Notice({ icon, title, message, color, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.notice, color && { borderColor: colors[color] }]} aria-live="polite">
      <Icon name={icon} color={color ?? 'textSecondary'} />
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        {message ? <AppText style={styles.message}>{message}</AppText> : null}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -10 },
});
