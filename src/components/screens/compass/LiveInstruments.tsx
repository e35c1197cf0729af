import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveCompass } from '@/hooks/useLiveCompass';
import type { MagneticReference } from '@/services/compass/magneticReference';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';

import { AltitudeCard } from './AltitudeCard';
import { CompassDial } from './CompassDial';
import { GuidanceHeadline } from './GuidanceHeadline';

interface LiveInstrumentsProps {
  summary: LocationSummary;
  events: VisibleEvent[];
  target: VisibleEvent;
  reference: MagneticReference;
  /** Replaces the instruments after a sensor timeout. The sensor watch continues. */
  timeoutFallback: ReactElement;
}

export function LiveInstruments({
  summary,
  events,
  target,
  reference,
  timeoutFallback,
}: LiveInstrumentsProps): ReactElement {
  const { t } = useFormatter();
  const compass = useLiveCompass(target.azimuthDeg, reference);
  const status = useStore(compass.guidanceStore, (guidance) => guidance.status);
  if (status === 'timedOut') return timeoutFallback;
  return (
    <>
      <GuidanceHeadline compass={compass} target={target} />
      <CompassDial compass={compass} events={events} azimuthDeg={target.azimuthDeg} />
      {(status === 'disturbed' || status === 'sideways') && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`compass.status.${status}.message`)}
        </AppText>
      )}
      <AltitudeCard summary={summary} target={target} compass={compass} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('compass.arcHint')}
      </AppText>
    </>
  );
}
