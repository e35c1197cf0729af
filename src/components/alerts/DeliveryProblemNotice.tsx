import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chevron } from '@/components/ui/Chevron';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { useDeliveryProblemAction } from '@/hooks/useDeliveryProblemAction';
import { useFormatter } from '@/hooks/useFormatter';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';

const PROBLEM_ICONS: Record<DeliveryProblem, IconName> = {
  denied: 'notifications-off-outline',
  undetermined: 'notifications-outline',
  inexact: 'alarm-outline',
  soundOff: 'volume-mute-outline',
  silentChannel: 'volume-mute-outline',
  doNotDisturb: 'moon-outline',
  failed: 'alert-circle-outline',
};

interface DeliveryProblemProps {
  problem: DeliveryProblem;
}

export function DeliveryProblemNotice({ problem }: DeliveryProblemProps): ReactElement {
  const { t } = useFormatter();
  const action = useDeliveryProblemAction(problem);
  return (
    <Notice
      icon={PROBLEM_ICONS[problem]}
      color={problem === 'failed' ? 'danger' : 'accent'}
      title={t(`alerts.problem.${problem}.title`)}
      message={t(`alerts.problem.${problem}.message`)}
      action={action}
    />
  );
}

/** The notice's title as a link to its action, for use below another notice. */
export function DeliveryProblemLink({ problem }: DeliveryProblemProps): ReactElement {
  const { t } = useFormatter();
  const { label, onPress } = useDeliveryProblemAction(problem);
  return (
    <Touchable accessibilityHint={label} aria-live="polite" onPress={onPress} style={styles.link}>
      <Icon name={PROBLEM_ICONS[problem]} size={17} color="accent" />
      <AppText variant="captionStrong" color="accent" style={styles.linkText}>
        {t(`alerts.problem.${problem}.title`)}
      </AppText>
      <Chevron />
    </Touchable>
  );
}

/** The notice's action and message as a row of a list. */
export function DeliveryProblemRow({ problem }: DeliveryProblemProps): ReactElement {
  const { t } = useFormatter();
  const { label, onPress } = useDeliveryProblemAction(problem);
  return (
    <ListRow
      title={label}
      titleColor="accent"
      subtitle={t(`alerts.problem.${problem}.message`)}
      leading={<Icon name={PROBLEM_ICONS[problem]} color="accent" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -8,
  },
  linkText: { flexShrink: 1 },
});
