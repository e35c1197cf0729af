import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide } from '@/hooks/useLiveGuide';
import { useLocationAccess, useLocationAccessAction } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';

import { FIXED_TEXT_SCALE } from './GuideLayout';

/** Says why there is no position, and offers each way to give the guide one. */
export function PresencePrompt(): ReactElement {
  const { t } = useFormatter();
  const { liveGuide } = useStores();
  const access = useLocationAccess();
  const accessAction = useLocationAccessAction();
  const status = useLiveGuide(({ guide }) => guide?.confirmationStatus);
  const isSufficient = useLiveGuide(({ guide }) => guide?.state.instruction === 'unconfirmed');
  const canConfirm = isSufficient && status === 'allowed';
  const isAccessMissing = access !== null && access !== 'granted';

  const waitingText = t(`guide.presence.${status === 'ruledOut' ? status : 'waitingForFix'}`);
  const cause = isAccessMissing ? t(`position.problem.${access}.title`) : waitingText;
  return (
    <View style={styles.prompt}>
      <View>
        {canConfirm && (
          <AppText variant="button" isCentered maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {t('guide.presence.question')}
          </AppText>
        )}
        <AppText
          variant={canConfirm ? 'caption' : 'button'}
          color={canConfirm ? 'textSecondary' : 'textPrimary'}
          isCentered
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        >
          {cause}
        </AppText>
      </View>
      {(isAccessMissing || canConfirm) && (
        <View style={styles.actions}>
          {isAccessMissing && (
            <Button
              {...accessAction}
              variant={canConfirm ? 'secondary' : 'primary'}
              style={styles.button}
            />
          )}
          {canConfirm && (
            <Button
              label={t('guide.presence.confirm')}
              style={styles.button}
              onPress={liveGuide.confirmPresence}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 8 },
  actions: { flexDirection: 'row', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE + 4, paddingHorizontal: 10 },
});
