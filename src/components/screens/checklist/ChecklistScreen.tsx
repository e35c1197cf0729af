import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChecklistProgress } from '@/components/checklist/ChecklistProgress';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChecklist, useDeliverySettingsPolling } from '@/hooks/useChecklist';
import { useFormatter } from '@/hooks/useFormatter';
import { usePositionWatch } from '@/hooks/usePosition';
import { CHECKLIST_ITEMS, countReadyItems } from '@/services/checklist/checklist';
import type { ScreenProps } from '@/services/navigation/routes';

import {
  ClockItem,
  FiltersItem,
  NotificationsItem,
  PositionItem,
  SoundItem,
} from './ChecklistItems';

function ProgressHeadline({ readyCount }: { readyCount: number }): ReactElement {
  const { t } = useFormatter();
  return (
    <View style={styles.headline}>
      <ChecklistProgress readyCount={readyCount} size={72} />
      <View style={styles.headlineText} aria-live="polite">
        <AppText variant="title">
          {t('checklist.remaining', { count: CHECKLIST_ITEMS.length - readyCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('checklist.hint')}
        </AppText>
      </View>
    </View>
  );
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { t } = useFormatter();
  const { eclipseId } = route.params;
  const checklist = useChecklist(eclipseId);
  // The times of the fixes are the evidence for the clock.
  usePositionWatch();
  useDeliverySettingsPolling();

  return (
    <Screen header={<ScreenHeader title={t('checklist.title')} />}>
      {checklist && (
        <>
          <ProgressHeadline readyCount={countReadyItems(checklist)} />
          <ListCard>
            <FiltersItem problem={checklist.filters} eclipseId={eclipseId} />
            <PositionItem problem={checklist.position} eclipseId={eclipseId} />
            <ClockItem problem={checklist.clock} />
            <NotificationsItem problem={checklist.notifications} />
            <SoundItem problem={checklist.sound} />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  headlineText: { flex: 1, gap: 2 },
});
