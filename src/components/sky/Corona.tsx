import type { ReactElement } from 'react';
import { Image } from 'react-native';

import coronaImage from '../../../assets/corona.png';

import { CORONA_EXTENT } from './coronaExtent';

interface CoronaProps {
  centreX: number;
  centreY: number;
  sunRadius: number;
}

export function Corona({ centreX, centreY, sunRadius }: CoronaProps): ReactElement {
  const halfSize = CORONA_EXTENT * sunRadius;
  return (
    <Image
      source={coronaImage}
      fadeDuration={0}
      style={{
        position: 'absolute',
        left: centreX - halfSize,
        top: centreY - halfSize,
        width: 2 * halfSize,
        height: 2 * halfSize,
      }}
    />
  );
}
