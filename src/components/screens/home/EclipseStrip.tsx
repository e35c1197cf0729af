import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Eclipse } from '../../../db/eclipses';
import { useFormatter } from '../../../hooks/useFormatter';
import { Pill } from '../../ui/Pill';
import { SCREEN_MARGIN } from '../../ui/theme';
import { VerdictGlyph } from '../../verdict/VerdictGlyph';

interface EclipseStripProps {
  eclipses: Eclipse[];
  selectedEclipse: Eclipse;
  onSelect(eclipse: Eclipse): void;
}

/** It starts at the current eclipse, which is therefore always one tap away. */
export function EclipseStrip({
  eclipses,
  selectedEclipse,
  onSelect,
}: EclipseStripProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {eclipses.map((eclipse) => {
        const date = format.formatEclipseDate(eclipse.id);
        return (
          <Pill
            key={eclipse.id}
            label={date}
            accessibilityLabel={`${date}, ${t(`common.eclipseName.${eclipse.type}`)}`}
            leading={<VerdictGlyph verdict={eclipse.type} size={20} />}
            isSelected={eclipse === selectedEclipse}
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
