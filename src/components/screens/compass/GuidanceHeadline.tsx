import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveCompass } from '@/hooks/useLiveCompass';

/** The bearings keep to one line, so that the dial does not jump as they change. */
const MAX_BEARINGS_FONT_SCALE = 1.15;

interface GuidanceHeadlineProps {
  compass: LiveCompass;
  azimuthDeg: number;
}

export function GuidanceHeadline({ compass, azimuthDeg }: GuidanceHeadlineProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { status, headingDeg, turnDeg, isAligned } = useStore(
    compass.guidanceStore,
    useShallow(({ tiltDeg, ...horizontalGuidance }) => horizontalGuidance),
  );

  if (status !== 'reliable') {
    return (
      <View style={styles.headline} aria-live="polite">
        <AppText variant="title" role="heading" isCentered>
          {t(`compass.status.${status}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`compass.status.${status}.message`)}
        </AppText>
      </View>
    );
  }

  const turnKey = turnDeg < 0 ? 'compass.turnLeft' : 'compass.turnRight';
  return (
    <View style={styles.headline}>
      <AppText
        variant="headline"
        color={isAligned ? 'accent' : 'textPrimary'}
        role="heading"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isAligned ? t('compass.aligned') : t(turnKey, { degrees: Math.abs(turnDeg) })}
      </AppText>

      <AppText
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_BEARINGS_FONT_SCALE}
        style={styles.bearings}
      >
        {t('compass.bearings', {
          heading: format.formatAzimuth(headingDeg),
          azimuth: format.formatAzimuth(azimuthDeg),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // One height for every status keeps the dial from jumping.
  headline: { minHeight: 58, justifyContent: 'center' },
  bearings: { fontVariant: ['tabular-nums'] },
});
