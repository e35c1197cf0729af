import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';

import { AltitudeCard } from './AltitudeCard';

interface StaticBearingProps {
  /** Why the live compass cannot run. */
  status: 'undetermined' | 'denied' | 'noSensor' | 'timedOut';
  summary: LocationSummary;
  target: VisibleEvent;
  magneticBearingDeg: number;
  onRequestPermission(): void;
}

/** The Sun's position as numbers alone. */
export function StaticBearing({
  status,
  summary,
  target,
  magneticBearingDeg,
  onRequestPermission,
}: StaticBearingProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { linking } = useServices();
  return (
    <>
      <View style={styles.bearing}>
        <AppText
          variant="hero"
          color="accent"
          role="heading"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.azimuth}
        >
          {format.formatSunAzimuth(target)}
        </AppText>
        <DenseText>
          <AppText color="textSecondary" isCentered>
            {t('compass.trueBearing')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('compass.magneticBearing', { degrees: magneticBearingDeg })}
          </AppText>
        </DenseText>
      </View>
      <AltitudeCard summary={summary} target={target} />
      <Notice
        icon="compass-outline"
        title={t(`compass.access.${status}.title`)}
        message={t(`compass.access.${status}.message`)}
      />
      {status === 'undetermined' && (
        <Button label={t('compass.allowMotion')} onPress={onRequestPermission} />
      )}
      {status === 'denied' && (
        <Button label={t('common.openSettings')} onPress={() => void linking.openSettings()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bearing: { flexGrow: 1, maxHeight: 260, justifyContent: 'center' },
  azimuth: { fontSize: 48, lineHeight: 60 },
});
