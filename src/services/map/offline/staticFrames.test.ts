import { getEclipse, getEclipses } from '@/db/eclipses';
import { Formatter } from '@/services/i18n/formatter';
import { getPopulatedPathCamera } from '@/services/map/camera';

import { getPathPreviewCamera } from './previewCameras';
import { buildPathPreviewFrame } from './staticFrames';

jest.mock('../../../../data/generated/gazetteer.json', () => {
  throw new Error('The gazetteer was loaded');
});
jest.mock('../../../../data/generated/basemap/level6.json', () => {
  throw new Error('The finest basemap level was loaded');
});

const size = { width: 320, height: 132 };
const options = { size, format: new Formatter('en', true), markers: [], coveredBoxes: [] };
const TARIFA = { latitude: 36.01, longitude: -5.6 };

describe('buildPathPreviewFrame', () => {
  it.each(getEclipses())('draws $id without the gazetteer or the finest basemap', (eclipse) => {
    const camera = getPathPreviewCamera(eclipse, TARIFA, size);
    const { path } = buildPathPreviewFrame({ ...options, eclipse, camera }).frame;
    expect(path.pathData).toHaveProperty(
      eclipse.type === 'partial' ? 'obscurationContour' : 'band',
    );
  });
});

describe('getPathPreviewCamera', () => {
  it('frames the populated part when the location is far from the path', () => {
    const eclipse = getEclipse('2028-07-22');
    expect(getPathPreviewCamera(eclipse, TARIFA, size)).toEqual(
      getPopulatedPathCamera(eclipse, size),
    );
  });
});
