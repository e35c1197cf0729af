import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Eclipse } from '@/db/eclipses';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { groupEclipses } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { type EclipseAtLocation, EclipseRow } from './EclipseRow';

const COLLAPSIBLE_GROUPS = ['notVisible', 'past'] as const;

interface EclipseSheetProps extends EclipseAtLocation {
  onEclipseChange(eclipse: Eclipse): void;
  onClose(): void;
}

/** The eclipses that `location` will see. The others and the past ones are collapsed. */
export function EclipseSheet({
  eclipse: selectedEclipse,
  location,
  onEclipseChange,
  onClose,
}: EclipseSheetProps): ReactElement {
  const { t } = useFormatter();
  const groups = groupEclipses(location, useCurrentTimeMs(MS_PER_MINUTE));
  const [expandedGroup, setExpandedGroup] = useState(
    COLLAPSIBLE_GROUPS.find((group) => groups[group].includes(selectedEclipse)),
  );

  function renderRow(eclipse: Eclipse): ReactElement {
    return (
      <EclipseRow
        key={eclipse.id}
        eclipse={eclipse}
        location={location}
        isSelected={eclipse === selectedEclipse}
        onPress={() => {
          onClose();
          onEclipseChange(eclipse);
        }}
      />
    );
  }

  return (
    <Sheet title={t('eclipses.switcher.title')} onClose={onClose}>
      {groups.visible.length > 0 && <ListCard>{groups.visible.map(renderRow)}</ListCard>}
      {COLLAPSIBLE_GROUPS.filter((group) => groups[group].length > 0).map((group) => (
        <ListCard key={group}>
          <DisclosureRow
            title={t(`eclipses.switcher.${group}`, { total: groups[group].length })}
            isExpanded={group === expandedGroup}
            onPress={() => setExpandedGroup(group === expandedGroup ? undefined : group)}
          />
          {group === expandedGroup && groups[group].map(renderRow)}
        </ListCard>
      ))}
    </Sheet>
  );
}
