import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveGuide } from '@/hooks/useLiveGuide';
import { useLocationAccess, useLocationAccessAction } from '@/hooks/usePosition';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { isApproximateLocation } from '@/services/places/locationAccuracy';

import { FIXED_TEXT_SCALE } from './GuideLayout';

interface PresencePromptProps {
  guide: LiveGuide;
  location: ObserverLocation;
  onUseFix(fix: PositionFix): void;
}

function Prompt({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText variant="button" isCentered maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {text}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The next action for a user who is elsewhere, or whose position is not confirmed. */
export function PresencePrompt({ guide, location, onUseFix }: PresencePromptProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { presence, instruction } = guide.state;
  const access = useLocationAccess();
  const accessAction = useLocationAccessAction();

  if (presence.status === 'elsewhere') {
    const distance = format.formatDistance(presence.distanceKm);
    return (
      <Prompt text={t('guide.presence.elsewhere', { distance })}>
        <Button
          label={t('guide.presence.useActualPosition')}
          icon="navigate"
          style={styles.button}
          onPress={() => onUseFix(presence.fix)}
        />
      </Prompt>
    );
  }

  const locationButton = access !== null && access !== 'granted' && (
    <Button
      label={t('guide.presence.useLocation')}
      variant="secondary"
      style={styles.button}
      onPress={accessAction.onPress}
    />
  );
  if (instruction.reason === 'fixRequired') {
    const text = t(
      locationButton ? 'guide.presence.needsLocation' : 'guide.presence.waitingForFix',
    );
    return <Prompt text={text}>{locationButton}</Prompt>;
  }

  const question = isApproximateLocation(location)
    ? t('guide.presence.approximateQuestion', {
        distance: format.formatDistance((location.accuracyM ?? 0) / 1000),
      })
    : t('guide.presence.question');
  return (
    <Prompt text={question}>
      {locationButton}
      <Button
        label={t('guide.presence.confirm')}
        style={styles.button}
        onPress={guide.confirmPresence}
      />
    </Prompt>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 8 },
  actions: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE + 4 },
});
