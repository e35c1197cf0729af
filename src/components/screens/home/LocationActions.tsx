import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationAccess, useLocationAccessAction } from '@/hooks/usePosition';
import { type PositionRequestStatus, usePositionRequest } from '@/hooks/usePositionRequest';
import { resolveFix } from '@/services/location/resolveLocation';

function RequestNotice({ status }: { status: PositionRequestStatus }): ReactElement | null {
  const { t } = useFormatter();
  const access = useLocationAccess();
  const action = useLocationAccessAction();

  if (access === 'denied') {
    return (
      <View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('position.deniedHint')}
        </AppText>
        <Button variant="text" {...action} />
      </View>
    );
  }
  if (status === 'idle') return null;
  if (status === 'locating') {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('position.slowFix')}
      </AppText>
    );
  }
  const key =
    status === 'timeout'
      ? 'position.timeout'
      : (`position.problem.${status === 'denied' ? 'undetermined' : status}` as const);
  return (
    <Notice
      icon="navigate-outline"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={status === 'timeout' ? undefined : action}
    />
  );
}

/** The two ways to a location from Home: Search and the phone's position. */
export function LocationActions({ chosenEclipseId }: { chosenEclipseId?: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const access = useLocationAccess();
  const { status, requestFix } = usePositionRequest();

  async function openPosition(): Promise<void> {
    const fix = await requestFix();
    if (!fix) return;
    navigation.navigate('PlaceDetail', {
      location: resolveFix(fix),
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
        {access !== 'denied' && (
          <Button
            icon="navigate"
            label={t(status === 'locating' ? 'home.locating' : 'home.useLocation')}
            isBusy={status === 'locating'}
            onPress={openPosition}
            style={styles.button}
          />
        )}
      </View>
      <RequestNotice status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 4 },
});
