import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Pill } from '@/components/ui/Pill';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocalEclipseDate } from '@/services/i18n/labels';

interface EclipseStripProps {
  eclipses: Eclipse[];
  /** The pills show its local dates. */
  location: ObserverLocation | null;
  selectedEclipse: Eclipse;
  onSelect(eclipse: Eclipse): void;
}

/** Centres a pill, unless it is in view with the strip at its start. */
function computeScrollX({ x, width }: LayoutRectangle, windowWidth: number): number {
  return x + width + SCREEN_MARGIN <= windowWidth ? 0 : x + (width - windowWidth) / 2;
}

/** The current eclipse and all later ones. It scrolls to keep the selected one in view. */
export function EclipseStrip({
  eclipses,
  location,
  selectedEclipse,
  onSelect,
}: EclipseStripProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [layoutById, setLayoutById] = useState<Record<string, LayoutRectangle | undefined>>({});
  const selectedLayout = layoutById[selectedEclipse.id];
  const scrollX = selectedLayout ? computeScrollX(selectedLayout, windowWidth) : 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {eclipses.map((eclipse) => {
        const date = formatLocalEclipseDate(format, eclipse, location);
        return (
          <Pill
            key={eclipse.id}
            label={date}
            accessibilityLabel={`${date}, ${t(`common.eclipseName.${eclipse.type}`)}`}
            leading={<VerdictGlyph verdict={eclipse.type} size={20} />}
            isSelected={eclipse === selectedEclipse}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutById((previous) => ({ ...previous, [eclipse.id]: layout }))
            }
            onPress={() => onSelect(eclipse)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN, marginTop: 16 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
