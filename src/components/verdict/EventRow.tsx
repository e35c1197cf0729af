import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { formatEventDetails, formatEventTitle } from '../../services/i18n/labels';
import { getCircumstances } from '../../services/verdict/circumstances';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { VERDICT_COLOR_TOKENS } from '../ui/theme';
import { EventGlyph, type EventProps } from './EventGlyph';

/** One row of a table of times. */
export function EventRow({ eclipse, location, event }: EventProps): ReactElement {
  const format = useFormatter();
  const circumstances = getCircumstances(eclipse, location);
  const isCentral = event.name === 'c2' || event.name === 'max' || event.name === 'c3';
  return (
    <ListRow
      title={formatEventTitle(format, event, circumstances)}
      subtitle={formatEventDetails(format, event, circumstances)}
      leading={<EventGlyph eclipse={eclipse} location={location} event={event} />}
      trailing={
        <AppText
          variant="figure"
          color={isCentral ? VERDICT_COLOR_TOKENS[circumstances.verdict] : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {format.formatTime(event.timeMs, circumstances.utcOffsetMinutes)}
        </AppText>
      }
    />
  );
}
