import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { EventRow } from '@/components/verdict/EventRow';
import { TimeRow } from '@/components/verdict/TimeRow';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide } from '@/hooks/useLiveGuide';
import type { GuideSite } from '@/services/guide/guideSite';
import type { FilterChange } from '@/services/guide/milestones';

import { InstructionIcon } from './InstructionIcon';

const GLYPH_SIZE = 28;

function FilterChangeRow({
  kind,
  timeMs,
  utcOffsetMinutes,
}: FilterChange & { utcOffsetMinutes: number }): ReactElement {
  const format = useFormatter();
  return (
    <TimeRow
      glyph={
        kind === 'unfilteredStart' ? (
          <VerdictGlyph verdict="total" size={GLYPH_SIZE} />
        ) : (
          <InstructionIcon name="eclipseGlasses" size={GLYPH_SIZE} color="sun" />
        )
      }
      title={format.t(`guide.milestone.${kind}`)}
      details={format.t(`guide.milestone.${kind}Detail`)}
      time={format.formatTime(timeMs, utcOffsetMinutes)}
      timeColor="verdictTotal"
    />
  );
}

/** The milestones that lie ahead. */
export function MilestoneList({ site }: { site: GuideSite }): ReactElement | null {
  const format = useFormatter();
  const { eclipse, location } = site;
  const { utcOffsetMinutes } = site.conditions.circumstances;
  const milestones = useLiveGuide(({ guide }) => guide?.state.upcomingMilestones) ?? [];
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
