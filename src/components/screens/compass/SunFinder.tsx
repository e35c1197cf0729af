import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useCompassAccess } from '@/hooks/useCompassAccess';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useFirstFix } from '@/hooks/usePosition';
import {
  computeMagneticBearingDeg,
  computeMagneticReference,
} from '@/services/compass/magneticReference';
import { computeRemoteDistanceKm } from '@/services/compass/sunTarget';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { EventName, VisibleEclipse } from '@/services/verdict/types';
import { MS_PER_DAY } from '@/utils/time';

import { EventPicker } from './EventPicker';
import { BearingHeadline } from './GuidanceHeadline';
import { LiveInstruments } from './LiveInstruments';
import { StaticBearing } from './StaticBearing';

interface SunFinderProps {
  summary: LocationSummary;
  visible: VisibleEclipse;
}

/** The Compass screen's content for a location that sees the eclipse. */
export function SunFinder({ summary, visible }: SunFinderProps): ReactElement {
  const { location, circumstances } = summary;
  const format = useFormatter();
  const { t } = format;
  const { status, requestPermission } = useCompassAccess();
  const phonePosition = useFirstFix();
  const nowMs = useCurrentTimeMs(MS_PER_DAY);
  const [targetName, setTargetName] = useState<EventName | null>(null);
  useKeepScreenAwake(true);

  const reference = computeMagneticReference(location, phonePosition, nowMs);
  const target = visible.events.find(({ name }) => name === targetName) ?? visible.peak;
  const remoteDistanceKm = computeRemoteDistanceKm(location, phonePosition);
  const staticProps = {
    summary,
    target,
    magneticBearingDeg: computeMagneticBearingDeg(target.azimuthDeg, location, nowMs),
    onRequestPermission: requestPermission,
  };

  return (
    <>
      <EventPicker
        circumstances={circumstances}
        events={visible.events}
        selectedEvent={target}
        onSelect={({ name }) => setTargetName(name)}
      />
      {status === 'checking' && <BearingHeadline target={target} status="waiting" />}
      {status === 'granted' && (
        <LiveInstruments
          summary={summary}
          events={visible.events}
          target={target}
          reference={reference}
          timeoutFallback={<StaticBearing status="timedOut" {...staticProps} />}
        />
      )}
      {status !== 'granted' && status !== 'checking' && (
        <StaticBearing status={status} {...staticProps} />
      )}
      {remoteDistanceKm !== null && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('compass.remote', { distance: format.formatDistance(remoteDistanceKm) })}
        </AppText>
      )}
    </>
  );
}
