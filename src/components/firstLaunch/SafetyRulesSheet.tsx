import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity, darkTheme } from '@/services/theme/colors';

import { EclipseGlassesDrawing } from './EclipseGlassesDrawing';
import { UsageReportSwitch } from './UsageReportSwitch';

const RULES = [
  { key: 'certifiedFilters', icon: 'shield-checkmark-outline' },
  { key: 'sunglasses', icon: 'glasses-outline' },
  { key: 'noSafeMoment', icon: 'ellipse-outline' },
  { key: 'optics', icon: 'camera-outline' },
  { key: 'damagedFilters', icon: 'trash-outline' },
  { key: 'children', icon: 'people-outline' },
] as const satisfies { key: string; icon: IconName }[];

/** A shorter window omits the drawing, so that more of the rules are in the first view. */
const MIN_DRAWING_WINDOW_HEIGHT = 700;
const DRAWING_HEIGHT_FRACTION = 0.135;

interface SafetyRulesSheetProps {
  title: string;
  /** Adds the usage-report switch, and leaves the acknowledge button as the only way to close. */
  isFirstLaunch?: boolean;
  onClose(): void;
}

/** The usage-report switch is in the fixed footer, so that it is seen without scrolling. */
export function SafetyRulesSheet({
  title,
  isFirstLaunch = false,
  onClose,
}: SafetyRulesSheetProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Sheet
      title={title}
      onClose={isFirstLaunch ? undefined : onClose}
      overflowLabel={t('safety.moreRules')}
      footer={
        <>
          {isFirstLaunch && (
            <Card>
              <DenseText>
                <UsageReportSwitch />
              </DenseText>
            </Card>
          )}
          <Button label={t('safety.acknowledge')} onPress={onClose} />
        </>
      }
    >
      {windowHeight >= MIN_DRAWING_WINDOW_HEIGHT && (
        <Card style={styles.sky}>
          <EclipseGlassesDrawing height={windowHeight * DRAWING_HEIGHT_FRACTION} />
        </Card>
      )}
      <AppText color="textSecondary">{t('safety.intro')}</AppText>
      {RULES.map(({ key, icon }) => (
        <View key={key} accessible style={styles.rule}>
          <View style={[styles.badge, { backgroundColor: applyOpacity(colors.sun, 0.14) }]}>
            <Icon name={icon} size={20} color="accent" />
          </View>
          <View style={styles.ruleText}>
            <AppText variant="button">{t(`safety.rules.${key}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`safety.rules.${key}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: darkTheme.colors.background },
  rule: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ruleText: { flex: 1, gap: 1 },
});
