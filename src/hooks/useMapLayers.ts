import type { MapLayer } from '@/db/settings';

import { useUserData } from './useUserData';

export type MapLayers = Record<MapLayer, boolean>;

/** The legend's switches, which are stored in the settings. */
export function useMapLayers(): [MapLayers, (layer: MapLayer, isVisible: boolean) => void] {
  const hiddenLayers = useUserData((state) => state.settings.hiddenMapLayers);
  const updateSettings = useUserData((state) => state.updateSettings);
  const layers = {
    skyline: !hiddenLayers.includes('skyline'),
    durationContours: !hiddenLayers.includes('durationContours'),
    obscurationContours: !hiddenLayers.includes('obscurationContours'),
    timeMarks: !hiddenLayers.includes('timeMarks'),
    savedPlaces: !hiddenLayers.includes('savedPlaces'),
  };

  function setLayerVisibility(layer: MapLayer, isVisible: boolean): void {
    const otherLayers = hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
    updateSettings({ hiddenMapLayers: isVisible ? otherLayers : [...otherLayers, layer] });
  }

  return [layers, setLayerVisibility];
}
