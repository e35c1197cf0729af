import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import type { Action } from '@/services/stores/toastStore';

interface ItemRowProps {
  isReady: boolean;
  title: string;
  message: string;
  action: Action;
  isBusy?: boolean;
}

/** One item of the checklist: its state, and one action. */
export function ItemRow({ isReady, title, message, action, isBusy }: ItemRowProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View style={styles.row}>
      <View role="img" aria-label={t(isReady ? 'checklist.ready' : 'checklist.notReady')}>
        <Icon
          name={isReady ? 'checkmark-circle' : 'alert-circle-outline'}
          size={24}
          color={isReady ? 'accent' : 'danger'}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        <Button variant="text" {...action} isBusy={isBusy} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingTop: 14, paddingBottom: 2 },
  text: { flex: 1, gap: 1, paddingTop: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -4,
    paddingVertical: 8,
  },
});
