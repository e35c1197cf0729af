import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { Action } from '@/services/stores/toastStore';

/** Larger text wraps on a small phone, and the notice then hides the map. */
const MAX_FONT_SCALE = 1.1;

interface MapNoticeProps {
  title: string;
  message?: string;
  /** A spinner is shown without it. */
  icon?: IconName;
  action?: Action & { icon: IconName };
  onDismiss(): void;
}

/** A compact notice that floats over the map. */
export function MapNotice({
  title,
  message,
  icon,
  action,
  onDismiss,
}: MapNoticeProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {icon ? (
        <Icon name={icon} size={18} color="textSecondary" />
      ) : (
        <ActivityIndicator size="small" color={colors.textSecondary} />
      )}
      <View accessible style={styles.text}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        )}
      </View>
      {action && <IconButton {...action} color="accent" />}
      <IconButton
        icon="close"
        label={t('common.close')}
        color="textSecondary"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  text: { flexShrink: 1, paddingStart: 10, paddingEnd: 4, paddingVertical: 4 },
});
