import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DenseText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useElementSize } from '@/hooks/useElementSize';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { darkTheme } from '@/services/theme/colors';
import { guideSkyTheme } from '@/services/theme/guideColors';

import { GuideSky, type SkyMoment } from './GuideSky';

/** The largest text scale of the parts that do not scroll and must stay on screen. */
export const FIXED_TEXT_SCALE = 1.25;

const DETAILS_HEIGHT_FRACTION = 0.235;
/** A pinned prompt takes this much from the details and the rest from the sky. */
const PROMPT_ALLOWANCE = 16;
/** Below this height of the Sun's area, the horizon would overlap the countdown, so no sky is drawn. */
const MIN_SUN_AREA_HEIGHT = 32;

interface GuideLayoutProps {
  title: string;
  subtitle: string;
  muteButton: ReactNode;
  sky: SkyMoment;
  /** Drawn on the sky, below the Sun. */
  headline: ReactNode;
  /** Always visible, below the sky. */
  instruction: ReactNode;
  /** Always visible, below the instruction. */
  prompt?: ReactNode;
  /** Covers `children` and nothing else. It takes from the sky any further height that it needs. */
  overlay?: ReactNode;
  /** Sizes the details to `children` instead of to a fraction of the window. */
  areDetailsCompact?: boolean;
  /** The details, which scroll. Their text scale is limited, so that the instruction stays largest. */
  children: ReactNode;
}

/** The frame of the live guide and the rehearsal. When space is short, the sky shrinks first. */
export function GuideLayout(props: GuideLayoutProps): ReactElement {
  const { title, subtitle, sky, headline, instruction, prompt, overlay, children } = props;
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const [headerSize, handleHeaderLayout] = useElementSize();
  const [sunAreaSize, handleSunAreaLayout] = useElementSize();
  const detailsHeight =
    windowHeight * DETAILS_HEIGHT_FRACTION + insets.bottom - (prompt ? PROMPT_ALLOWANCE : 0);
  const detailsStyle = overlay ? { minHeight: detailsHeight } : { height: detailsHeight };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style="light" />}
      <ThemeContext value={guideSkyTheme}>
        <View style={[styles.skyArea, !isDark && styles.roundedSkyArea]}>
          {headerSize && sunAreaSize && sunAreaSize.height >= MIN_SUN_AREA_HEIGHT && (
            <GuideSky
              {...sky}
              sunAreaTop={insets.top + headerSize.height}
              sunAreaSize={sunAreaSize}
            />
          )}
          <View onLayout={handleHeaderLayout} style={{ marginTop: insets.top }}>
            <ScreenHeader title={title} subtitle={subtitle}>
              {props.muteButton}
            </ScreenHeader>
          </View>
          <View onLayout={handleSunAreaLayout} style={styles.sunArea} />
          {headline}
        </View>
      </ThemeContext>
      <View style={styles.pinned}>
        {instruction}
        <DenseText>{prompt}</DenseText>
      </View>
      <View style={[styles.details, !props.areDetailsCompact && detailsStyle]}>
        <ScrollView
          style={!props.areDetailsCompact && StyleSheet.absoluteFill}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        >
          <DenseText>{children}</DenseText>
        </ScrollView>
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skyArea: {
    flexGrow: 1,
    paddingBottom: 6,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.background,
  },
  roundedSkyArea: { borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  sunArea: { flexGrow: 1, minHeight: 1 },
  pinned: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  details: { flexShrink: 1, overflow: 'hidden' },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
});
