import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';

import { EclipsedSun } from './EclipsedSun';

const SUN_RADIUS = 38;
const SUN_CENTRE_Y = 62;
const HEIGHT = 144;

/** One captioned view of Baily's beads, without the daylight halo, for a dark row of equal columns. */
export function BeadPreview({
  scene,
  caption,
}: {
  scene: SkyScene;
  caption: string;
}): ReactElement {
  const darkScene = { ...scene, brightness: 0 };
  const liveScene = useDerivedValue(() => darkScene);
  return (
    <View style={styles.preview}>
      <EclipsedSun
        scene={darkScene}
        liveScene={liveScene}
        sunRadius={SUN_RADIUS}
        centreY={SUN_CENTRE_Y}
      />
      <AppText
        variant="captionStrong"
        isCentered
        maxFontSizeMultiplier={1.15}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, height: HEIGHT, justifyContent: 'flex-end' },
  caption: { color: darkTheme.colors.textPrimary, paddingBottom: 10 },
});
