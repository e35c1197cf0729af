import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { resolveCoordinates } from '@/services/location/resolveLocation';

/** The two ways to a location from Home: Search and the phone's position. */
export function LocationActions({ chosenEclipseId }: { chosenEclipseId?: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { status, requestFix, cancelRequest } = usePositionRequest();

  // A fix that arrives after the user has gone elsewhere must not open a screen.
  useFocusEffect(useCallback(() => cancelRequest, [cancelRequest]));

  async function openPosition(): Promise<void> {
    const fix = await requestFix();
    if (!fix) return;
    navigation.navigate('PlaceDetail', {
      location: resolveCoordinates(fix, fix),
      eclipseId: chosenEclipseId,
    });
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="search"
          label={t('home.search')}
          onPress={() => navigation.navigate('Search', { eclipseId: chosenEclipseId })}
          style={styles.button}
        />
        {status !== 'denied' && (
          <Button
            icon="navigate"
            label={t(status === 'locating' ? 'home.locating' : 'home.useLocation')}
            isBusy={status === 'locating'}
            onPress={status === 'locating' ? cancelRequest : openPosition}
            style={styles.button}
          />
        )}
      </View>
      {status === 'denied' && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('home.position.denied')}
        </AppText>
      )}
      {(status === 'timeout' || status === 'unavailable') && (
        <Notice
          icon="navigate-outline"
          title={t(`home.position.${status}.title`)}
          message={t(`home.position.${status}.message`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 10 },
});
