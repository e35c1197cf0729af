import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useGuideCountdown, useInstruction, useLiveGuide } from '@/hooks/useLiveGuide';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { GuideSite } from '@/services/guide/guideSite';

import { FIXED_TEXT_SCALE } from './GuideLayout';
import { InstructionIcon } from './InstructionIcon';
import { getInstructionStyle } from './instructionStyle';

function GuideBar({ site, bottomInset }: { site: GuideSite; bottomInset: number }): ReactElement {
  const { t } = useFormatter();
  const openGuide = useOpenGuide(site.eclipse.id, site.location);
  const countdown = useGuideCountdown();
  const { signal, title } = useInstruction();
  const { icon, backgroundColor, borderColor, titleColor, messageColor } = getInstructionStyle(
    signal,
    useTheme(),
  );
  return (
    <Touchable
      testID="guide-bar"
      aria-label={[t('guide.session.running'), title, countdown?.sentence].join('. ')}
      onPress={openGuide}
      style={[styles.bar, { backgroundColor, borderColor, paddingBottom: bottomInset + 8 }]}
    >
      <InstructionIcon name={icon} size={26} color={titleColor} />
      <View style={styles.fill}>
        <AppText variant="heading" color={titleColor} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
          {title}
        </AppText>
        <View style={styles.countdownLine}>
          <AppText variant="caption" color={messageColor} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {countdown?.label}
          </AppText>
          <AppText variant="figure" color={messageColor} allowFontScaling={false}>
            {countdown?.value}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={titleColor} />
    </Touchable>
  );
}

function RunningGuideBar({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const site = useLiveGuide(({ guide }) => guide?.site);
  return site ? <GuideBar site={site} bottomInset={bottomInset} /> : null;
}

/** Puts the instruction below a screen for as long as the guide runs. The screen has `flex: 1`. */
export function RunningGuideFrame({ children }: { children: ReactNode }): ReactElement {
  const { liveGuide } = useStores();
  const insets = useSafeAreaInsets();
  // A covered screen is notified too, so that its layout is right before a swipe back shows it.
  const isRunning = useSyncExternalStore(liveGuide.subscribe, () => liveGuide.getState().isRunning);
  return (
    <>
      <SafeAreaInsetsContext value={isRunning ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isRunning && <RunningGuideBar bottomInset={insets.bottom} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  countdownLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 14,
    paddingTop: 8,
    borderTopWidth: 1.5,
  },
});
