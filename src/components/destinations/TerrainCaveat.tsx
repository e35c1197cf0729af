import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

/** States what the terrain model omits, and opens the compass. */
export function TerrainCaveat({
  eclipse,
  location,
}: {
  eclipse: Eclipse;
  location: ObserverLocation;
}): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={styles.caveat}
      onPress={() => navigation.push('Compass', { location, eclipseId: eclipse.id })}
    >
      <AppText variant="caption" color="textSecondary">
        {t('destinations.caveat')}{' '}
        <AppText variant="captionStrong" color="accent">
          {t('destinations.openCompass')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caveat: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
