import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CARD_RADIUS } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { getLiveGuideKey, useLiveGuide } from '@/hooks/useLiveGuide';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import { useTheme } from '@/hooks/useTheme';
import { useUnfilteredTarget } from '@/hooks/useVoiceStore';
import { formatCountdown, formatInstruction } from '@/services/guide/guideLabels';
import { isEclipseDay } from '@/services/guide/guideSchedule';
import { isLivePhase, needsPresencePrompt } from '@/services/guide/guideState';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { FIXED_TEXT_SCALE } from './GuideLayout';
import { InstructionIcon } from './InstructionIcon';
import { getInstructionStyle } from './instructionStyle';

interface LiveBannerProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

function BannerCard({ eclipse, location }: LiveBannerProps): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const theme = useTheme();
  const placeTitle = useLocationTitle(location);
  const openGuide = useOpenGuide(eclipse.id, location);
  const { state, isReminderMissing } = useLiveGuide(eclipse, location);
  const isFocused = useIsFocused();
  useUnfilteredTarget(
    { eclipse, location },
    isFocused && state.instruction.viewing === 'unfiltered',
  );
  const countdown = formatCountdown(format, state);
  if (!countdown) return null;

  const { title, message: reason } = formatInstruction(format, state);
  const message = [
    reason,
    isReminderMissing && t('guide.reminder.advice'),
    needsPresencePrompt(state) && t('guide.banner.setPosition'),
  ]
    .filter(Boolean)
    .join(' ');
  const { icon, backgroundColor, borderColor, titleColor, messageColor } = getInstructionStyle(
    state,
    theme,
  );
  const status = `${t(`guide.phase.${state.phase}`)} · ${placeTitle}`;
  return (
    <Touchable
      testID="live-banner"
      aria-label={[t('guide.banner.open'), status, countdown.sentence, title, message].join('. ')}
      onPress={openGuide}
      style={[styles.banner, { backgroundColor: theme.colors.surface, borderColor }]}
    >
      <View style={styles.summary}>
        <View style={styles.line}>
          {isLivePhase(state.phase) && (
            <View style={[styles.liveDot, { backgroundColor: theme.colors.danger }]} />
          )}
          <AppText
            variant="captionStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            style={styles.fill}
          >
            {status}
          </AppText>
          <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {t('guide.title')}
          </AppText>
          <Icon name="chevron-forward" size={14} color="accent" />
        </View>
        <View style={styles.countdownLine}>
          <AppText
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            style={styles.fill}
          >
            {countdown.label}
          </AppText>
          <AppText allowFontScaling={false} style={styles.countdown}>
            {countdown.value}
          </AppText>
        </View>
      </View>
      <View style={[styles.instruction, { backgroundColor, borderColor: theme.colors.border }]}>
        <InstructionIcon name={icon} size={26} color={titleColor} />
        <View style={styles.fill}>
          <AppText variant="heading" color={titleColor}>
            {title}
          </AppText>
          <AppText variant="caption" color={messageColor}>
            {message}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

/** The live state on the day of the eclipse, and nothing on any other day. It opens the guide. */
export function LiveBanner({ eclipse, location }: LiveBannerProps): ReactElement | null {
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  if (!isEclipseDay(getCircumstances(eclipse, location), nowMs)) return null;
  return (
    <BannerCard key={getLiveGuideKey(eclipse, location)} eclipse={eclipse} location={location} />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS, borderWidth: 1.5, overflow: 'hidden' },
  summary: { gap: 2, paddingHorizontal: 16, paddingTop: 14, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  liveDot: { width: 8, height: 8, borderRadius: 4, marginRight: 3 },
  fill: { flex: 1 },
  countdownLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  countdown: {
    fontFamily: FONTS.semiBold,
    fontSize: 32,
    lineHeight: 42,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.5,
  },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
