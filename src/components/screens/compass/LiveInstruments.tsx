import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveCompass } from '@/hooks/useLiveCompass';
import type { MagneticReference } from '@/services/compass/magneticReference';
import type { VisibleEvent } from '@/services/verdict/types';

import { AltitudeCard } from './AltitudeCard';
import { CompassDial } from './CompassDial';
import { GuidanceHeadline } from './GuidanceHeadline';

interface LiveInstrumentsProps {
  events: VisibleEvent[];
  target: VisibleEvent;
  reference: MagneticReference;
}

export function LiveInstruments({ events, target, reference }: LiveInstrumentsProps): ReactElement {
  const { t } = useFormatter();
  const compass = useLiveCompass(target.azimuthDeg, reference);
  return (
    <>
      <GuidanceHeadline compass={compass} azimuthDeg={target.azimuthDeg} />
      <CompassDial compass={compass} events={events} azimuthDeg={target.azimuthDeg} />
      <AltitudeCard compass={compass} target={target} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('compass.arcHint')}
      </AppText>
    </>
  );
}
