import type { ReactElement } from 'react';

import type { Eclipse } from '@/db/eclipses';
import { useHasSavedCloudCover } from '@/hooks/useForecast';

import { OpenMeteoLink } from './OpenMeteoLink';

/** Goes under a list of saved places, and appears only while a row shows cloud cover. */
export function CloudCoverCredit({ eclipse }: { eclipse: Eclipse }): ReactElement | null {
  return useHasSavedCloudCover(eclipse) ? <OpenMeteoLink /> : null;
}
