import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationAccess, useLocationAccessAction } from '@/hooks/usePosition';
import { preventLineBreaks } from '@/services/i18n/labels';
import { formatViewWarning } from '@/services/i18n/viewText';
import { getAccuracyKm } from '@/services/location/locationAccuracy';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VerdictNoticeKind } from '@/services/verdict/verdictNotice';

interface VerdictNoticeProps {
  kind: VerdictNoticeKind;
  summary: LocationSummary;
  onOpenMap(): void;
}

function ApproximatePositionNotice({
  summary,
  onOpenMap,
}: Omit<VerdictNoticeProps, 'kind'>): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const accessAction = useLocationAccessAction();
  const isPrecisionWithheld = useLocationAccess() === 'approximate';
  const accuracyKm = getAccuracyKm(summary.location);
  return (
    <Notice
      icon="locate-outline"
      color="verdictLimit"
      title={t('detail.approximate.title', {
        accuracy: preventLineBreaks(format.formatDistance(accuracyKm)),
      })}
      action={
        isPrecisionWithheld
          ? accessAction
          : { label: t('detail.approximate.openMap'), onPress: onOpenMap }
      }
    />
  );
}

export function VerdictNotice({
  kind,
  summary,
  onOpenMap,
}: VerdictNoticeProps): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const { centralPhase, visible } = summary.circumstances;
  switch (kind) {
    case 'view': {
      const warning = formatViewWarning(format, summary);
      const icon = summary.view === 'lowSun' ? 'sunny-outline' : 'eye-off-outline';
      return (
        warning && (
          <Notice
            icon={icon}
            color="verdictAnnular"
            title={warning.title}
            message={warning.message}
          />
        )
      );
    }
    case 'approximatePosition':
      return <ApproximatePositionNotice summary={summary} onOpenMap={onOpenMap} />;
    case 'limbAbsent':
    case 'limbShort':
      return (
        <Notice
          icon="moon-outline"
          color="verdictLimit"
          title={t(`detail.${kind}.${centralPhase?.type ?? 'total'}`)}
          message={t('detail.limbMessage')}
        />
      );
    case 'nearTotal':
    case 'alwaysFiltered':
      return (
        <Notice
          icon="glasses-outline"
          color="verdictAnnular"
          title={t(`detail.${kind}.title`, {
            percent: format.formatObscuration(visible?.obscurationPercent ?? 0),
          })}
          message={t(`detail.${kind}.message`)}
        />
      );
  }
}
