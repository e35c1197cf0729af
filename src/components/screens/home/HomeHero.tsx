import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { EclipseArtwork } from '@/components/sky/EclipseArtwork';
import { Stars } from '@/components/sky/Stars';
import { AppText, DenseText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import type { Eclipse } from '@/db/eclipses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { darkTheme } from '@/services/theme/colors';

const STAR_FIELD_HEIGHT = 280;

interface HomeHeroProps {
  eclipse: Eclipse;
  /** Leads the screen on the day of an eclipse. */
  banner?: ReactNode;
  /** Shown beside the drawing. */
  countdown?: ReactNode;
  children: ReactNode;
}

/** The night sky at the top of Home, which reaches under the status bar. It is dark in both themes. */
export function HomeHero({ eclipse, banner, countdown, children }: HomeHeroProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const artworkSize = Math.min(width, 480) * 1.02;
  const artworkRowHeight = artworkSize * 0.41;
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.hero, { paddingTop: insets.top }, !isDark && styles.heroOnLight]}>
        <Svg width={width} height={STAR_FIELD_HEIGHT} style={StyleSheet.absoluteFill} aria-hidden>
          <Stars width={width} height={STAR_FIELD_HEIGHT} />
        </Svg>
        <View style={styles.foreground}>
          <View style={styles.titleBar}>
            <AppText variant="title" style={styles.appName}>
              {t('home.appName')}
            </AppText>
            <IconButton
              icon="earth-outline"
              label={t('home.eclipses')}
              onPress={() => navigation.navigate('Eclipses', { eclipseId: eclipse.id })}
            />
            <IconButton
              icon="settings-outline"
              label={t('home.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
          {banner}
        </View>
        <View style={[styles.artworkRow, { minHeight: artworkRowHeight }]}>
          <View
            style={[
              styles.artwork,
              { top: (artworkRowHeight - artworkSize) / 2 - 8, end: -artworkSize * 0.285 },
            ]}
          >
            <EclipseArtwork type={eclipse.type} size={artworkSize} />
          </View>
          <DenseText>{countdown}</DenseText>
        </View>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: darkTheme.colors.background,
  },
  heroOnLight: { paddingBottom: 20, borderBottomStartRadius: 28, borderBottomEndRadius: 28 },
  foreground: { zIndex: 1 },
  titleBar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -10,
  },
  appName: { flex: 1 },
  artworkRow: { justifyContent: 'center' },
  artwork: { position: 'absolute', pointerEvents: 'none' },
});
