import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { SkylineKey } from '@/components/map/SkylineKey';
import type { ObserverLocation } from '@/db/observerLocation';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useLoadedEclipse } from '@/hooks/useLoadedEclipse';
import { useMapLayers } from '@/hooks/useMapLayers';
import { useMapLayout } from '@/hooks/useMapLayout';
import { useMapRenderer } from '@/hooks/useMapRenderer';
import { useMapSelection } from '@/hooks/useMapSelection';
import { useMapUtcOffset } from '@/hooks/useMapUtcOffset';
import { usePlayback, usePlaybackField } from '@/hooks/usePlayback';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { findDestinations } from '@/services/destinations/findDestinations';
import { resolveFix } from '@/services/location/resolveLocation';
import { resolveTap } from '@/services/map/mapContent';
import { isSkylineInView } from '@/services/map/skylineTiles';
import type { ScreenProps } from '@/services/navigation/routes';
import type { GeoPoint } from '@/utils/geodesy';

import { LegendSheet } from './LegendSheet';
import { MapCanvas } from './MapCanvas';
import { CONTROL_MARGIN, MapControls } from './MapControls';
import { MapHint } from './MapHint';
import { MapStatusNotice } from './MapStatusNotice';
import { MapTopBar } from './MapTopBar';
import { PinCard } from './PinCard';
import { PlaybackPanel } from './PlaybackPanel';

const EDGE_GAP = 8;

export function MapScreen({ navigation, route: { params } }: ScreenProps<'Map'>): ReactElement {
  const { colors } = useTheme();
  const { services, position } = useStores();
  const safeArea = useSafeAreaInsets();
  const allSavedPlaces = useUserData((state) => state.savedPlaces);
  const [layers, setLayerVisibility] = useMapLayers();
  const [initialPin] = useState(params.location);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [isHintShown, setIsHintShown] = useState(true);

  const { coveredInsets, viewport, handleTopLayout, handleBottomLayout } = useMapLayout(
    initialPin !== undefined,
  );
  const { size } = viewport;
  const renderer = useMapRenderer();
  const positionRequest = usePositionRequest();
  const selection = useMapSelection(params, viewport, renderer.status === 'online');
  const { eclipse, pin, camera } = selection;
  const drawnEclipse = useLoadedEclipse(eclipse, 'full');
  const isDataLoaded = drawnEclipse === eclipse;
  const [liveCameraStore] = useState(() => createStore(() => camera));
  const playback = usePlayback({ eclipse, camera, size });
  const playbackInterval = usePlaybackField(playback, 'interval');
  const isPlaybackOpen = playbackInterval !== undefined;
  const utcOffsetMinutes = useMapUtcOffset(eclipse, pin);

  const destinations = pin && isDataLoaded ? findDestinations(eclipse, pin) : [];
  const savedPlaces = layers.savedPlaces ? allSavedPlaces : [];
  const markerSources = { savedPlaces, pin, destinations };

  function dismissPin(): void {
    setIsHintShown(false);
    selection.removePin();
  }

  // Back closes the playback, then a pin that was dropped on this screen, then the screen.
  const hasDroppedPin = pin !== null && pin !== initialPin;
  const closePanel = isPlaybackOpen ? playback.closePlayback : dismissPin;
  useBackInterception(isPlaybackOpen || hasDroppedPin ? closePanel : null);

  // The slider's thumb starts where iOS begins its swipe back.
  useEffect(() => {
    if (!isPlaybackOpen) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isPlaybackOpen]);

  function openPlaceDetail(location: ObserverLocation): void {
    navigation.push('PlaceDetail', { location, eclipseId: eclipse.id });
  }

  function openSearch(): void {
    playback.closePlayback();
    navigation.push('Search', { eclipseId: eclipse.id, returnsToMap: true });
  }

  function pinTappedPoint(point: GeoPoint): ObserverLocation {
    const { fix, isFixLive } = position.getState();
    const location = resolveTap(point, camera.zoom, markerSources, isFixLive ? fix : null);
    services.haptics.playTick();
    positionRequest.cancelRequest();
    selection.dropPin(location);
    return location;
  }

  async function pinUserPosition(): Promise<void> {
    const fix = await positionRequest.requestFix();
    if (fix) selection.centrePin(resolveFix(fix));
  }

  function retryFromLegend(): void {
    setIsLegendOpen(false);
    renderer.retryLoad();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapSea }]}>
      {drawnEclipse && (
        <MapCanvas
          renderer={renderer}
          markerSources={markerSources}
          map={{
            eclipse: drawnEclipse,
            utcOffsetMinutes,
            layers,
            shadowStore: playback.shadowStore,
            size,
            camera,
            coveredInsets,
            onCameraChange: selection.setCamera,
            onCameraMove: liveCameraStore.setState,
            onPress: pinTappedPoint,
            onLongPress: (point) => openPlaceDetail(pinTappedPoint(point)),
          }}
        />
      )}
      <View style={[styles.top, { marginTop: safeArea.top }]}>
        <MapTopBar
          eclipse={eclipse}
          pin={pin}
          onEclipseChange={selection.changeEclipse}
          onSearch={openSearch}
          onLayout={handleTopLayout}
        />
        <MapStatusNotice request={positionRequest} renderer={renderer} onLocate={pinUserPosition} />
      </View>
      <View style={styles.bottom}>
        {layers.skyline && isDataLoaded && isSkylineInView(eclipse.id, camera, size) && (
          <SkylineKey />
        )}
        <MapControls
          cameraStore={liveCameraStore}
          viewport={viewport}
          utcOffsetMinutes={utcOffsetMinutes}
          onOpenLegend={() => setIsLegendOpen(true)}
          onPlay={isPlaybackOpen ? undefined : playback.startPlayback}
          onShowWholePath={selection.showWholePath}
          onLocate={pinUserPosition}
        />
        <View testID="mapPanel" onLayout={handleBottomLayout}>
          {playbackInterval ? (
            <PlaybackPanel
              playback={playback}
              interval={playbackInterval}
              eclipse={eclipse}
              pin={pin}
              utcOffsetMinutes={utcOffsetMinutes}
            />
          ) : pin ? (
            <PinCard
              eclipse={eclipse}
              location={pin}
              destinations={destinations}
              isMapDataLoaded={isDataLoaded}
              onOpen={() => openPlaceDetail(pin)}
              onDismiss={dismissPin}
            />
          ) : isHintShown ? (
            <MapHint />
          ) : (
            <View style={{ height: safeArea.bottom + EDGE_GAP }} />
          )}
        </View>
      </View>
      {isLegendOpen && (
        <LegendSheet
          eclipse={eclipse}
          utcOffsetMinutes={utcOffsetMinutes}
          layers={layers}
          onLayerChange={setLayerVisibility}
          onRetry={renderer.status === 'offline' ? retryFromLegend : undefined}
          onClose={() => setIsLegendOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  top: { gap: EDGE_GAP, paddingHorizontal: CONTROL_MARGIN, pointerEvents: 'box-none' },
  bottom: { pointerEvents: 'box-none' },
});
