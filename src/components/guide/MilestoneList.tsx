import type { ReactElement } from 'react';

import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';
import { useFormatter } from '../../hooks/useFormatter';
import type { FilterChange, Milestone } from '../../services/guide/milestones';
import { getCircumstances } from '../../services/verdict/circumstances';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EventRow } from '../verdict/EventRow';
import { VerdictGlyph } from '../verdict/VerdictGlyph';

interface MilestoneListProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  milestones: Milestone[];
}

function FilterChangeRow({
  kind,
  timeMs,
  utcOffsetMinutes,
}: FilterChange & { utcOffsetMinutes: number }): ReactElement {
  const format = useFormatter();
  return (
    <ListRow
      title={format.t(`guide.milestone.${kind}`)}
      subtitle={format.t(`guide.milestone.${kind}Detail`)}
      leading={
        kind === 'unfilteredStart' ? (
          <VerdictGlyph verdict="total" size={28} />
        ) : (
          <Icon name="glasses" size={26} color="accent" />
        )
      }
      trailing={
        <AppText variant="figure" color="verdictTotal" maxFontSizeMultiplier={1.3}>
          {format.formatTime(timeMs, utcOffsetMinutes)}
        </AppText>
      }
    />
  );
}

export function MilestoneList({
  eclipse,
  location,
  milestones,
}: MilestoneListProps): ReactElement | null {
  const format = useFormatter();
  const { utcOffsetMinutes } = getCircumstances(eclipse, location);
  if (milestones.length === 0) return null;
  return (
    <>
      <ListCard>
        {milestones.map((milestone) =>
          'event' in milestone ? (
            <EventRow
              key={milestone.kind}
              eclipse={eclipse}
              location={location}
              event={milestone.event}
            />
          ) : (
            <FilterChangeRow
              key={milestone.kind}
              {...milestone}
              utcOffsetMinutes={utcOffsetMinutes}
            />
          ),
        )}
      </ListCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        {format.t('guide.localTime', { offset: format.formatUtcOffset(utcOffsetMinutes) })}
      </AppText>
    </>
  );
}
