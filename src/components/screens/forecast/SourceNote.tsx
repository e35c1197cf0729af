import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpenMeteoLink } from '@/components/forecast/OpenMeteoLink';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { RoundedPoint } from '@/services/forecast/roundedPoint';
import type { GeoPoint } from '@/utils/geodesy';

interface SourceNoteProps {
  location: GeoPoint;
  /** "Updated 12 min ago". */
  age?: string;
}

/** Names the rounded point that the data is for, and its provider. */
export function SourceNote({ location, age }: SourceNoteProps): ReactElement {
  const format = useFormatter();
  const coordinates = format.formatCoordinates(new RoundedPoint(location), 1);
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {age && `${age}. `}
        {format.t('forecast.privacy', { coordinates })}
      </AppText>
      <OpenMeteoLink />
    </View>
  );
}
