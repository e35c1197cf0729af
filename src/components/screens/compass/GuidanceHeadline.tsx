import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveCompass } from '@/hooks/useLiveCompass';
import type { ColorToken } from '@/services/theme/colors';
import type { VisibleEvent } from '@/services/verdict/types';

/** The second line does not wrap, so that the dial does not jump as it changes. */
const MAX_SUBTITLE_FONT_SCALE = 1.1;

interface HeadlineProps {
  title: string;
  subtitle: string;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
}

function Headline({
  title,
  subtitle,
  titleColor = 'textPrimary',
  subtitleColor = 'textSecondary',
}: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <AppText
        variant="headline"
        color={titleColor}
        role="heading"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
      <AppText
        color={subtitleColor}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
        style={styles.subtitle}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

interface BearingHeadlineProps {
  target: VisibleEvent;
  /** Why there is no heading. */
  status: 'waiting' | 'disturbed' | 'sideways';
}

/** The Sun's bearing, for the time in which the phone's heading is unknown. */
export function BearingHeadline({ target, status }: BearingHeadlineProps): ReactElement {
  const format = useFormatter();
  return (
    <View aria-live="polite">
      <Headline
        title={format.t('compass.sunBearing', { azimuth: format.formatSunAzimuth(target) })}
        subtitle={format.t(`compass.status.${status}.title`)}
        subtitleColor={status === 'waiting' ? 'textSecondary' : 'accent'}
      />
    </View>
  );
}

interface GuidanceHeadlineProps {
  compass: LiveCompass;
  target: VisibleEvent;
}

export function GuidanceHeadline({ compass, target }: GuidanceHeadlineProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { status, headingDeg, turnDeg, isAligned } = useStore(
    compass.guidanceStore,
    useShallow(({ tiltDeg, ...horizontalGuidance }) => horizontalGuidance),
  );
  if (status !== 'reliable') {
    return <BearingHeadline target={target} status={status === 'timedOut' ? 'waiting' : status} />;
  }

  const turnKey = turnDeg < 0 ? 'compass.turnLeft' : 'compass.turnRight';
  return (
    <Headline
      title={isAligned ? t('compass.aligned') : t(turnKey, { degrees: Math.abs(turnDeg) })}
      subtitle={t('compass.bearings', {
        heading: format.formatAzimuth(headingDeg),
        azimuth: format.formatSunAzimuth(target),
      })}
      titleColor={isAligned ? 'accent' : 'textPrimary'}
    />
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 58, justifyContent: 'center' },
  subtitle: { fontVariant: ['tabular-nums'] },
});
