import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

const CREDITS = [
  { key: 'eclipses', url: 'https://eclipse.gsfc.nasa.gov/' },
  { key: 'verdicts', url: 'https://eclipses.ign.es/' },
  { key: 'municipalities', url: 'https://www.ign.es/' },
  { key: 'rotation', url: 'https://www.iers.org/' },
  { key: 'lunarLimb', url: 'https://lola.gsfc.nasa.gov/' },
  { key: 'terrain', url: 'http://viewfinderpanoramas.org/dem3.html' },
  { key: 'coastalTerrain', url: 'https://sonny.4lima.de/' },
  { key: 'ephemeris', url: 'https://ssd.jpl.nasa.gov/' },
  { key: 'planets', url: 'https://github.com/cosinekitty/astronomy' },
  { key: 'places', url: 'https://www.geonames.org/' },
  { key: 'pointsOfInterest', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'airports', url: 'https://ourairports.com/data/' },
  { key: 'countries', url: 'https://cldr.unicode.org/' },
  { key: 'coastline', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'offlineMap', url: 'https://www.naturalearthdata.com/' },
  { key: 'onlineMap', url: 'https://www.mapbox.com/about/maps/' },
  { key: 'timeZones', url: 'https://www.iana.org/time-zones' },
  { key: 'forecast', url: 'https://open-meteo.com/' },
  { key: 'compass', url: 'https://www.ncei.noaa.gov/products/world-magnetic-model' },
  { key: 'fonts', url: 'https://openfontlicense.org/' },
  { key: 'icons', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditList(): ReactElement {
  const { t } = useFormatter();
  const { linking } = useServices();
  const showToast = useShowToast();

  function openLink(url: string): void {
    linking.openUrl(url).catch(() => showToast({ message: t('about.credits.linkFailed') }));
  }

  return (
    <ListCard>
      {CREDITS.map(({ key, url }) => (
        <ListRow
          key={key}
          title={t(`about.credits.${key}.title`)}
          subtitle={t(`about.credits.${key}.text`)}
          trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListCard>
  );
}
