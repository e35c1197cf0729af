import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CARD_RADIUS } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import {
  useEclipseDaySite,
  useGuideCountdown,
  useGuideTitle,
  useInstruction,
  useLiveGuide,
  useNeedsForeground,
} from '@/hooks/useLiveGuide';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { GuideSite } from '@/services/guide/guideSite';
import { isLivePhase } from '@/services/guide/guideState';

import { FIXED_TEXT_SCALE } from './GuideLayout';
import { InstructionIcon } from './InstructionIcon';
import { getInstructionStyle } from './instructionStyle';

interface LiveBannerProps {
  /** The location that the screen shows. The guide assumes it while the position is unknown. */
  location?: ObserverLocation;
}

function BannerCard({
  site,
  location,
}: LiveBannerProps & { site: GuideSite }): ReactElement | null {
  const { t } = useFormatter();
  const theme = useTheme();
  const placeTitle = useGuideTitle(site);
  const openGuide = useOpenGuide(site.eclipse.id, location ?? site.location);
  const phase = useLiveGuide(({ guide }) => guide?.state.phase ?? 'early');
  const countdown = useGuideCountdown();
  const { signal, title, message: reason } = useInstruction();
  const needsForeground = useNeedsForeground();
  const isUnconfirmed = useLiveGuide(({ guide }) => guide?.state.instruction === 'unconfirmed');
  if (!countdown) return null;

  const hasBegun = phase !== 'early' && phase !== 'before';
  const message = [
    reason,
    needsForeground && t('guide.background.advice'),
    isUnconfirmed && t('guide.banner.setPosition'),
  ]
    .filter(Boolean)
    .join(' ');
  const { icon, backgroundColor, borderColor, titleColor, messageColor } = getInstructionStyle(
    signal,
    theme,
  );
  const status = `${t(`guide.phase.${phase}`)} · ${placeTitle}`;
  const sentences = [t('guide.banner.open'), status, countdown.sentence];
  return (
    <Touchable
      testID="live-banner"
      aria-label={(hasBegun ? [...sentences, title, message] : sentences).join('. ')}
      onPress={openGuide}
      style={[styles.banner, { backgroundColor: theme.colors.surface, borderColor }]}
    >
      <View style={styles.summary}>
        <View style={styles.line}>
          {isLivePhase(phase) && (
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
          <AppText
            allowFontScaling={false}
            style={[styles.countdown, phase === 'early' && styles.longCountdown]}
          >
            {countdown.value}
          </AppText>
        </View>
      </View>
      {hasBegun && (
        <View style={[styles.instruction, { backgroundColor, borderColor: theme.colors.border }]}>
          <InstructionIcon name={icon} size={26} color={titleColor} />
          <View style={styles.fill}>
            <AppText variant="heading" color={titleColor} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              color={messageColor}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            >
              {message}
            </AppText>
          </View>
        </View>
      )}
    </Touchable>
  );
}

/** The live guide on the day of its eclipse, and nothing on any other day. It opens the guide. */
export function LiveBanner({ location }: LiveBannerProps): ReactElement | null {
  const { liveGuide } = useStores();
  const site = useEclipseDaySite();
  // Browsing other places must not redirect a voice that is already speaking.
  useFocusEffect(() => {
    if (!liveGuide.getState().isRunning) liveGuide.openLocation(location ?? null);
  });
  return site && <BannerCard site={site} location={location} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS, borderWidth: 1.5, overflow: 'hidden' },
  summary: { gap: 2, paddingHorizontal: 16, paddingTop: 14, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  liveDot: { width: 8, height: 8, borderRadius: 4, marginEnd: 3 },
  fill: { flex: 1 },
  countdownLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  countdown: {
    fontFamily: FONTS.semiBold,
    fontSize: 28,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.5,
  },
  longCountdown: { fontSize: 22 },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
