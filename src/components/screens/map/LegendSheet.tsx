import type { ReactElement } from 'react';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Eclipse } from '@/db/eclipses';
import type { MapLayer } from '@/db/settings';
import { useFormatter } from '@/hooks/useFormatter';
import type { MapLayers } from '@/hooks/useMapLayers';
import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import { hasSkylineLayer } from '@/services/map/skylineTiles';

import { LegendSample, type LegendSampleKind } from './LegendSample';

const PARTIAL_ECLIPSE_LAYERS: MapLayer[] = ['obscurationContours', 'savedPlaces'];
const CENTRAL_ECLIPSE_LAYERS: MapLayer[] = [
  'durationContours',
  'timeMarks',
  ...PARTIAL_ECLIPSE_LAYERS,
];

function listLayers({ id, type }: Eclipse): MapLayer[] {
  if (type === 'partial') return PARTIAL_ECLIPSE_LAYERS;
  return hasSkylineLayer(id) ? ['skyline', ...CENTRAL_ECLIPSE_LAYERS] : CENTRAL_ECLIPSE_LAYERS;
}

interface LegendSheetProps {
  eclipse: Eclipse;
  utcOffsetMinutes: number;
  layers: MapLayers;
  onLayerChange(layer: MapLayer, isVisible: boolean): void;
  /** Present while the online renderer is unavailable. */
  onRetry?(): void;
  onClose(): void;
}

export function LegendSheet({
  eclipse,
  utcOffsetMinutes,
  layers,
  onLayerChange,
  onRetry,
  onClose,
}: LegendSheetProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { type } = eclipse;
  const hasPath = type !== 'partial';

  function renderEntry(kind: LegendSampleKind, title: string, subtitle?: string): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<LegendSample kind={kind} eclipse={eclipse} />}
      />
    );
  }

  return (
    <Sheet title={t('map.legend.title')} onClose={onClose}>
      <DenseText>
        <ListCard>
          {listLayers(eclipse).map((name) => (
            <SwitchRow
              key={name}
              title={t(`map.legend.${name}`)}
              subtitle={t(`map.legend.${name}Detail`, {
                offset: format.formatUtcOffset(utcOffsetMinutes),
              })}
              leading={<LegendSample kind={name} eclipse={eclipse} />}
              value={layers[name]}
              onValueChange={(isVisible) => onLayerChange(name, isVisible)}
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
          {renderEntry('sunLine', t('map.legend.sunLine'), t('map.legend.sunLineDetail'))}
          {hasPath &&
            renderEntry(
              'destination',
              t('map.legend.destination'),
              t('map.legend.destinationDetail'),
            )}
          {renderEntry('shadow', t('map.legend.shadow'), t('map.legend.shadowDetail'))}
          {renderEntry('position', t('map.legend.position'), t('map.legend.positionDetail'))}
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
