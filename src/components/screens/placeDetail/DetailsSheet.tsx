import type { ReactElement } from 'react';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { formatDetailFigures } from '@/services/i18n/detailText';
import type { LocationSummary } from '@/services/verdict/locationSummary';

/** The source of the verdict, and the figures that experts ask for. */
export function DetailsSheet({
  summary,
  onClose,
}: {
  summary: LocationSummary;
  onClose(): void;
}): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { source } = summary.circumstances;
  return (
    <Sheet title={t('detail.details.title')} onClose={onClose}>
      <Section title={t(`detail.source.${source}`)}>
        <AppText color="textSecondary">{t(`detail.details.method.${source}`)}</AppText>
      </Section>
      <DenseText>
        <ListCard>
          {formatDetailFigures(format, summary).map(({ label, meaning, value }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={meaning}
              trailing={<AppText variant="button">{value}</AppText>}
            />
          ))}
        </ListCard>
      </DenseText>
    </Sheet>
  );
}
