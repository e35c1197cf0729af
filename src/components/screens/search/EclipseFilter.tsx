import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Pill } from '@/components/ui/Pill';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrimaryPlace } from '@/hooks/useUserData';
import { formatLocalEclipseDate } from '@/services/i18n/labels';

interface EclipseFilterProps {
  eclipse: Eclipse;
  /** Null for the eclipse of a pasted link, which goes away with the link. */
  onClear: (() => void) | null;
}

/** Names the eclipse whose verdicts the rows show. */
export function EclipseFilter({ eclipse, onClear }: EclipseFilterProps): ReactElement {
  const format = useFormatter();
  const primaryPlace = usePrimaryPlace();
  // Home, where the eclipse was chosen, gives the date at the primary place.
  const date = formatLocalEclipseDate(format, eclipse, primaryPlace?.location ?? null);
  if (!onClear) {
    return (
      <AppText variant="captionStrong" color="textSecondary" style={styles.filter}>
        {format.t('search.linkedEclipse', { date })}
      </AppText>
    );
  }
  return (
    <Pill
      label={format.t('search.filter', { date })}
      accessibilityLabel={format.t('search.clearFilter', { date })}
      leading={<VerdictGlyph verdict={eclipse.type} size={20} />}
      trailingIcon="close"
      onPress={onClear}
      style={styles.filter}
    />
  );
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'flex-start', marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});
