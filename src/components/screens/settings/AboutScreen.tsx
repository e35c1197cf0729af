import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EclipseArtwork } from '@/components/sky/EclipseArtwork';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme } from '@/services/theme/colors';
import { APP_VERSION } from '@/utils/appVersion';

import { CreditList } from './CreditList';

const TOPIC_ICONS = {
  'accuracy.calculation': 'calculator-outline',
  'accuracy.lunarLimb': 'moon-outline',
  'accuracy.horizon': 'sunny-outline',
  'verdicts.derivation': 'shield-checkmark-outline',
  'verdicts.precedence': 'locate-outline',
  'privacy.position': 'lock-closed-outline',
  'privacy.sharing': 'share-outline',
  'privacy.forecast': 'cloud-outline',
  'privacy.map': 'map-outline',
  'privacy.reports': 'stats-chart-outline',
} as const satisfies Record<string, IconName>;

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useFormatter();
  return (
    <View accessible style={styles.topic}>
      <View style={styles.topicTitleLine}>
        <Icon name={TOPIC_ICONS[name]} size={20} color="accent" />
        <AppText variant="button" style={styles.topicTitle}>
          {t(`about.${name}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">{t(`about.${name}.text`)}</AppText>
    </View>
  );
}

function Masthead(): ReactElement {
  const { t } = useFormatter();
  return (
    <ThemeContext value={darkTheme}>
      <Card style={styles.masthead}>
        <View style={styles.artwork}>
          <EclipseArtwork type="total" size={220} />
        </View>
        <AppText variant="headline">{t('home.appName')}</AppText>
        <AppText color="textSecondary" isCentered>
          {t('about.tagline')}
        </AppText>
        <AppText variant="captionStrong" color="accent">
          {t('about.version', { version: APP_VERSION })}
        </AppText>
      </Card>
    </ThemeContext>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Masthead />
      <Section title={t('about.accuracy.title')}>
        <ListCard>
          <Topic name="accuracy.calculation" />
          <Topic name="accuracy.lunarLimb" />
          <Topic name="accuracy.horizon" />
        </ListCard>
      </Section>
      <Section title={t('about.verdicts.title')}>
        <ListCard>
          <Topic name="verdicts.derivation" />
          <Topic name="verdicts.precedence" />
        </ListCard>
      </Section>
      <Section title={t('about.privacy.title')}>
        <ListCard>
          <Topic name="privacy.position" />
          <Topic name="privacy.sharing" />
          <Topic name="privacy.forecast" />
          <Topic name="privacy.map" />
          <Topic name="privacy.reports" />
        </ListCard>
        <AppText variant="caption" color="textSecondary">
          {t('about.privacy.note')}
        </AppText>
      </Section>
      <Section title={t('about.credits.title')}>
        <CreditList />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingBottom: 20,
    backgroundColor: darkTheme.colors.background,
  },
  artwork: { marginTop: -20, marginBottom: -36 },
  topic: { gap: 6, padding: 16 },
  topicTitleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  topicTitle: { flex: 1 },
});
