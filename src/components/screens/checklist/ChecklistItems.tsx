import { type ReactElement, useState } from 'react';

import { SafetyRulesSheet } from '@/components/firstLaunch/SafetyRulesSheet';
import { useAlertOfferAction } from '@/hooks/useAlertOfferAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClearClockAction } from '@/hooks/useClockCheck';
import { useDeliveryProblemAction } from '@/hooks/useDeliveryProblemAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationAccessAction } from '@/hooks/usePosition';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useTestAlertAction } from '@/hooks/useTestAlertAction';
import { useUserData } from '@/hooks/useUserData';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import type { Checklist, ChecklistItem } from '@/services/checklist/checklist';
import { formatClockProblem } from '@/services/guide/guideLabels';
import { resolveFix } from '@/services/location/resolveLocation';

import { ItemRow } from './ItemRow';

interface ItemProps<Item extends ChecklistItem> {
  problem: Checklist[Item];
}

export function ClockItem({ problem }: ItemProps<'clock'>): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const clearAction = useClearClockAction();
  const showToast = useShowToast();
  const { status, requestFix } = usePositionRequest();

  // The time of a fix is the evidence, so a new fix repeats the check.
  async function checkClock(): Promise<void> {
    if (await requestFix()) showToast({ message: t('checklist.clock.checked') });
  }

  if (problem !== null) {
    return (
      <ItemRow isReady={false} {...formatClockProblem(format, problem)} action={clearAction} />
    );
  }
  const hasFailed = status !== 'idle' && status !== 'locating';
  return (
    <ItemRow
      isReady
      title={t('checklist.clock.title')}
      message={t(hasFailed ? 'checklist.clock.noFix' : 'checklist.clock.message')}
      action={{ label: t('checklist.clock.action'), onPress: checkClock }}
      isBusy={status === 'locating'}
    />
  );
}

export function PositionItem({
  problem,
  eclipseId,
}: ItemProps<'position'> & { eclipseId: string }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const accessAction = useLocationAccessAction();
  const { status, requestFix } = usePositionRequest();

  async function openPosition(): Promise<void> {
    const fix = await requestFix();
    if (fix) navigation.navigate('PlaceDetail', { location: resolveFix(fix), eclipseId });
  }

  if (problem) {
    const key = `position.problem.${problem}` as const;
    return (
      <ItemRow
        isReady={false}
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
        action={accessAction}
      />
    );
  }
  return (
    <ItemRow
      isReady
      title={t('checklist.position.title')}
      message={t(status === 'timeout' ? 'position.timeout.message' : 'checklist.position.message')}
      action={{ label: t('checklist.position.action'), onPress: openPosition }}
      isBusy={status === 'locating'}
    />
  );
}

function DeliveryProblemItem({ problem }: { problem: DeliveryProblem }): ReactElement {
  const { t } = useFormatter();
  return (
    <ItemRow
      isReady={false}
      title={t(`alerts.problem.${problem}.title`)}
      message={t(`alerts.problem.${problem}.message`)}
      action={useDeliveryProblemAction(problem)}
    />
  );
}

export function NotificationsItem({ problem }: ItemProps<'notifications'>): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const offerAction = useAlertOfferAction();
  if (problem && problem !== 'alertsDisabled') return <DeliveryProblemItem problem={problem} />;
  return (
    <ItemRow
      isReady={!problem}
      title={t(problem ? 'alerts.none.title' : 'checklist.notifications.title')}
      message={t('checklist.notifications.message')}
      action={
        offerAction ?? {
          label: t('checklist.notifications.action'),
          onPress: () => navigation.navigate('Settings'),
        }
      }
    />
  );
}

export function SoundItem({ problem }: ItemProps<'sound'>): ReactElement {
  const { t } = useFormatter();
  const { hasSilentSwitch } = useServices().alertScheduler;
  const testAction = useTestAlertAction();
  if (problem && problem !== 'noNotifications') return <DeliveryProblemItem problem={problem} />;
  const advice = t(hasSilentSwitch ? 'alerts.silentSwitch' : 'checklist.sound.message');
  return (
    <ItemRow
      isReady={!problem}
      title={t(problem ? 'alerts.problem.soundOff.title' : 'checklist.sound.title')}
      message={problem ? t('checklist.sound.noNotifications') : advice}
      action={testAction}
    />
  );
}

export function FiltersItem({
  problem,
  eclipseId,
}: ItemProps<'filters'> & { eclipseId: string }): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const updateSettings = useUserData((state) => state.updateSettings);
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const state = problem ?? 'checked';

  function confirmFilters(): void {
    haptics.playConfirmation();
    updateSettings({ checkedFilterEclipseId: eclipseId });
  }

  return (
    <>
      <ItemRow
        isReady={!problem}
        title={t(`checklist.filters.${state}.title`)}
        message={t('checklist.filters.message')}
        action={{
          label: t(`checklist.filters.${state}.action`),
          onPress: problem ? confirmFilters : () => setAreRulesOpen(true),
        }}
      />
      {areRulesOpen && (
        <SafetyRulesSheet title={t('safety.title')} onClose={() => setAreRulesOpen(false)} />
      )}
    </>
  );
}
