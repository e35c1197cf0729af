import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { PillGroup } from '@/components/ui/PillGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/db/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

/** An afternoon time, so that the two formats differ. */
const EXAMPLE_TIME_MS = Date.UTC(2028, 0, 26, 17, 53, 28);

interface ChoiceRowProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

function ChoiceRow({ title, hint, children }: ChoiceRowProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.choice}>
      <View>
        <AppText variant="label">{title}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function DisplaySection(): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const settings = useUserData((state) => state.settings);
  const updateSettings = useUserData((state) => state.updateSettings);
  return (
    <Section title={t('settings.display')}>
      <ListCard>
        <ChoiceRow title={t('settings.language.title')}>
          <PillGroup
            options={LANGUAGE_SETTINGS.map((value) => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
            value={settings.language}
            onValueChange={(language) => updateSettings({ language })}
          />
        </ChoiceRow>
        <ChoiceRow title={t('settings.theme.title')} hint={t('settings.theme.hint')}>
          <PillGroup
            options={THEME_SETTINGS.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={settings.theme}
            onValueChange={(theme) => updateSettings({ theme })}
          />
        </ChoiceRow>
        <SwitchRow
          title={t('settings.use24h')}
          subtitle={format.formatTime(EXAMPLE_TIME_MS, 0)}
          value={settings.use24h}
          onValueChange={(use24h) => updateSettings({ use24h })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
});
