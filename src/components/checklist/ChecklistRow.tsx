import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChecklist, useIsChecklistOffered } from '@/hooks/useChecklist';
import { useFormatter } from '@/hooks/useFormatter';
import { CHECKLIST_ITEMS, countReadyItems } from '@/services/checklist/checklist';

import { ChecklistProgress } from './ChecklistProgress';

function ProgressRow({ eclipseId }: { eclipseId: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const checklist = useChecklist(eclipseId);
  const readyCount = checklist ? countReadyItems(checklist) : 0;
  const count = CHECKLIST_ITEMS.length - readyCount;
  return (
    <Card>
      <ListRow
        title={t('checklist.title')}
        subtitle={checklist && t('checklist.remaining', { count })}
        leading={<ChecklistProgress readyCount={readyCount} size={30} />}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('Checklist', { eclipseId })}
      />
    </Card>
  );
}

interface ChecklistRowProps {
  eclipse: Eclipse;
  location: ObserverLocation | null;
}

/** Opens the checklist. It renders from the day before the eclipse until the eclipse ends. */
export function ChecklistRow({ eclipse, location }: ChecklistRowProps): ReactElement | null {
  return useIsChecklistOffered(eclipse, location) ? <ProgressRow eclipseId={eclipse.id} /> : null;
}
