import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { formatEventDetails, formatEventTitle } from '@/services/i18n/labels';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { EventGlyph, type EventProps } from './EventGlyph';
import { TimeRow } from './TimeRow';

export function EventRow({ eclipse, location, event }: EventProps): ReactElement {
  const format = useFormatter();
  const { circumstances, symbolVerdict } = getLocationSummary(eclipse, location);
  const isCentral = event.name === 'c2' || event.name === 'max' || event.name === 'c3';
  return (
    <TimeRow
      glyph={<EventGlyph eclipse={eclipse} location={location} event={event} />}
      title={formatEventTitle(format, event, circumstances)}
      details={formatEventDetails(format, event, circumstances)}
      time={format.formatTime(event.timeMs, circumstances.utcOffsetMinutes)}
      timeColor={isCentral ? VERDICT_COLOR_TOKENS[symbolVerdict] : 'textPrimary'}
    />
  );
}
