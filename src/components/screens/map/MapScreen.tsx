import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import type { ScreenProps } from '@/components/navigation/screenProps';
import { IconButton } from '@/components/ui/IconButton';
import { BackButton } from '@/components/ui/ScreenHeader';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useFormatter } from '@/hooks/useFormatter';
import { useMapLayout } from '@/hooks/useMapLayout';
import { useMapPosition } from '@/hooks/useMapPosition';
import { useMapRenderer } from '@/hooks/useMapRenderer';
import { useMapSelection } from '@/hooks/useMapSelection';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useUserData, usePrimaryPlace } from '@/hooks/useUserData';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import {
  buildMarkers,
  type MapScreenLayers,
  resolveTap,
  selectUtcOffsetMinutes,
} from '@/services/map/mapContent';
import type { GeoPoint } from '@/utils/geodesy';

import { LegendSheet } from './LegendSheet';
import { MapCanvas } from './MapCanvas';
import { CONTROL_MARGIN, MapControls } from './MapControls';
import { MapHint } from './MapHint';
import { MapStatusNotice } from './MapStatusNotice';
import { PinCard } from './PinCard';
import { PlaybackPanel } from './PlaybackPanel';

const EDGE_GAP = 8;

const DEFAULT_LAYERS: MapScreenLayers = {
  durationContours: true,
  obscurationContours: true,
  timeMarks: true,
  savedPlaces: true,
};

export function MapScreen({ navigation, route: { params } }: ScreenProps<'Map'>): ReactElement {
  const { colors } = useTheme();
  const format = useFormatter();
  const { t } = format;
  const { haptics } = useServices();
  const safeArea = useSafeAreaInsets();
  const allSavedPlaces = useUserData((state) => state.savedPlaces);
  const primaryLocation = usePrimaryPlace()?.location ?? null;
  const [layers, setLayers] = useState(DEFAULT_LAYERS);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [isHintShown, setIsHintShown] = useState(true);

  const { coveredInsets, viewport, handleTopLayout, handleBottomLayout } = useMapLayout(
    params.location !== undefined,
  );
  const renderer = useMapRenderer();
  const position = useMapPosition();
  const selection = useMapSelection(params, viewport, renderer.status === 'online');
  const { eclipse, pin, camera } = selection;
  const [liveCameraStore] = useState(() => createStore(() => camera));
  const playback = usePlayback(eclipse, camera, viewport.size);
  const isPlaybackOpen = playback.interval !== null;

  const markerSources = {
    savedPlaces: layers.savedPlaces ? allSavedPlaces : [],
    pin,
    fix: position.fix,
  };
  const markers = buildMarkers(eclipse, markerSources);
  const utcOffsetMinutes = selectUtcOffsetMinutes(eclipse, pin, primaryLocation, camera);
  const offsetLabel = format.formatUtcOffset(utcOffsetMinutes);

  // Back closes the playback, then a pin that was dropped on this screen, then the screen.
  const hasDroppedPin = pin !== null && pin !== params.location;
  const closePanel = isPlaybackOpen ? playback.closePlayback : dismissPin;
  useBackInterception(isPlaybackOpen || hasDroppedPin ? closePanel : null);

  // The slider's thumb starts where iOS begins its swipe back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isPlaybackOpen });
  }, [navigation, isPlaybackOpen]);

  function openPlaceDetail(location: ObserverLocation): void {
    navigation.push('PlaceDetail', { location, eclipseId: eclipse.id });
  }

  function pinTappedPoint(point: GeoPoint): ObserverLocation {
    const location = resolveTap(point, camera.zoom, markerSources);
    haptics.playTick();
    position.dismissRequest();
    playback.closePlayback();
    selection.dropPin(location);
    return location;
  }

  async function pinUserPosition(): Promise<void> {
    const fix = await position.locateUser();
    if (!fix) return;
    playback.closePlayback();
    selection.centrePin(resolveCoordinates(fix, fix));
  }

  function changeEclipse(nextEclipse: Eclipse): void {
    playback.closePlayback();
    selection.changeEclipse(nextEclipse);
  }

  function dismissPin(): void {
    setIsHintShown(false);
    selection.removePin();
  }

  function retryFromLegend(): void {
    setIsLegendOpen(false);
    renderer.retryLoad();
  }

  function renderPanel(): ReactElement {
    if (isPlaybackOpen) {
      return (
        <PlaybackPanel
          playback={playback}
          eclipse={eclipse}
          pin={pin}
          utcOffsetMinutes={utcOffsetMinutes}
        />
      );
    }
    if (pin) {
      return (
        <PinCard
          eclipse={eclipse}
          location={pin}
          onOpen={() => openPlaceDetail(pin)}
          onDismiss={dismissPin}
        />
      );
    }
    return isHintShown ? <MapHint /> : <View style={{ height: safeArea.bottom + EDGE_GAP }} />;
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapSea }]}>
      <MapCanvas
        renderer={renderer}
        playback={playback}
        eclipse={eclipse}
        utcOffsetMinutes={utcOffsetMinutes}
        layers={layers}
        markers={markers}
        camera={camera}
        coveredInsets={coveredInsets}
        onCameraChange={selection.setCamera}
        onCameraMove={liveCameraStore.setState}
        onPress={pinTappedPoint}
        onLongPress={(point) => openPlaceDetail(pinTappedPoint(point))}
      />
      <View onLayout={handleTopLayout} style={[styles.top, { marginTop: safeArea.top }]}>
        <View style={styles.topBar}>
          <BackButton hasBackground />
          <View style={styles.switcher}>
            <EclipseSwitcher
              showsType
              eclipse={eclipse}
              location={pin}
              onEclipseChange={changeEclipse}
            />
          </View>
          <IconButton
            icon="layers-outline"
            label={t('map.legend.title')}
            hasBackground
            onPress={() => setIsLegendOpen(true)}
          />
        </View>
        <MapStatusNotice position={position} renderer={renderer} onLocate={pinUserPosition} />
      </View>
      <View style={styles.bottom}>
        <MapControls
          cameraStore={liveCameraStore}
          offsetLabel={layers.timeMarks && eclipse.type !== 'partial' ? offsetLabel : undefined}
          onPlay={isPlaybackOpen ? undefined : playback.startPlayback}
          onShowWholePath={selection.showWholePath}
          onLocate={position.canLocate ? pinUserPosition : undefined}
        />
        <View testID="mapPanel" onLayout={handleBottomLayout}>
          {renderPanel()}
        </View>
      </View>
      {isLegendOpen && (
        <LegendSheet
          eclipse={eclipse}
          offsetLabel={offsetLabel}
          layers={layers}
          onLayersChange={setLayers}
          onRetry={renderer.status === 'offline' ? retryFromLegend : undefined}
          onClose={() => setIsLegendOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  top: {
    gap: EDGE_GAP,
    paddingTop: EDGE_GAP,
    paddingHorizontal: CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: EDGE_GAP,
    pointerEvents: 'box-none',
  },
  switcher: { flexShrink: 1 },
  bottom: { pointerEvents: 'box-none' },
});
