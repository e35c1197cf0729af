import type { ReactElement } from 'react';

import { DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { getCountryName } from '@/db/countries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatLocalEclipseDate, preventLineBreaks } from '@/services/i18n/labels';
import { findRegionalEclipse } from '@/services/verdict/regionalEclipse';

/** "The United Kingdom", "the Netherlands", "the Faroe Islands". */
const COUNTRY_CODES_WITH_ARTICLE =
  'AE AX BQ BS CC CF CK DO FK FO GB GM IM KM KY MH MP MV NL PH PN PS SB SC TC US VG VI'.split(' ');

/** "In Spain: 2 August 2027". */
export function RegionalEclipseRow({ nowMs }: { nowMs: number }): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const navigation = useAppNavigation();
  const regional = findRegionalEclipse(useServices().deviceLocale.getTimeZone(), nowMs);
  if (!regional) return null;

  const { eclipse, location, isCentral } = regional;
  const type = isCentral ? eclipse.type : 'partial';
  const hasArticle = COUNTRY_CODES_WITH_ARTICLE.includes(location.countryCode);
  return (
    <Card>
      <DenseText>
        <ListRow
          title={t(hasArticle ? 'home.regional.titleWithArticle' : 'home.regional.title', {
            country: getCountryName(location.countryCode, format.language),
            date: preventLineBreaks(formatLocalEclipseDate(format, eclipse, location, 'medium')),
          })}
          subtitle={t(`home.regional.${type}`)}
          leading={<VerdictGlyph verdict={type} />}
          trailing={<Chevron />}
          onPress={() => navigation.navigate('Map', { eclipseId: eclipse.id })}
        />
      </DenseText>
    </Card>
  );
}
