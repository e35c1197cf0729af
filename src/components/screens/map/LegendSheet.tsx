import type { ReactElement } from 'react';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Eclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import type { MapScreenLayers } from '@/services/map/mapContent';

import { LegendSample, type LegendSampleKind } from './LegendSample';

type LayerName = keyof MapScreenLayers;

const PARTIAL_ECLIPSE_LAYERS: LayerName[] = ['obscurationContours', 'savedPlaces'];
const CENTRAL_ECLIPSE_LAYERS: LayerName[] = [
  'durationContours',
  'timeMarks',
  ...PARTIAL_ECLIPSE_LAYERS,
];

interface LegendSheetProps {
  eclipse: Eclipse;
  /** The offset of the time marks, such as "UTC+2". */
  offsetLabel: string;
  layers: MapScreenLayers;
  onLayersChange(layers: MapScreenLayers): void;
  /** Present while the online renderer is unavailable. */
  onRetry?(): void;
  onClose(): void;
}

function renderEntry(kind: LegendSampleKind, title: string, subtitle?: string): ReactElement {
  return <ListRow title={title} subtitle={subtitle} leading={<LegendSample kind={kind} />} />;
}

export function LegendSheet({
  eclipse: { type },
  offsetLabel,
  layers,
  onLayersChange,
  onRetry,
  onClose,
}: LegendSheetProps): ReactElement {
  const { t } = useFormatter();
  const hasPath = type !== 'partial';
  return (
    <Sheet title={t('map.legend.title')} onClose={onClose}>
      <DenseText>
        <ListCard>
          {(hasPath ? CENTRAL_ECLIPSE_LAYERS : PARTIAL_ECLIPSE_LAYERS).map((name) => (
            <SwitchRow
              key={name}
              title={t(`map.legend.${name}`)}
              subtitle={t(`map.legend.${name}Detail`, { offset: offsetLabel })}
              leading={<LegendSample kind={name} />}
              value={layers[name]}
              onValueChange={(isVisible) => onLayersChange({ ...layers, [name]: isVisible })}
            />
          ))}
        </ListCard>
        <ListCard>
          {hasPath &&
            renderEntry('band', t(`map.legend.band.${type}`), t(`map.legend.bandDetail.${type}`))}
          {hasPath &&
            renderEntry('centreLine', t('map.line.centreLine'), t('map.legend.centreLineDetail'))}
          {hasPath &&
            renderEntry(
              'limitStrip',
              t('map.line.limitStrip'),
              t('map.legend.limitStripDetail', { distance: `${LIMIT_ZONE_KM} km` }),
            )}
          {renderEntry('shadow', t('map.legend.shadow'), t('map.legend.shadowDetail'))}
          {renderEntry('user', t('map.legend.user'))}
        </ListCard>
      </DenseText>
      {onRetry && (
        <Notice
          icon="cloud-offline-outline"
          title={t('map.legend.offline')}
          message={t('map.legend.offlineDetail')}
          action={{ label: t('map.legend.loadStreets'), onPress: onRetry }}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t(hasPath ? 'map.legend.seaLevel' : 'map.legend.noPath')}
      </AppText>
    </Sheet>
  );
}
