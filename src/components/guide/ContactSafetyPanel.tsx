import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { Milestone } from '@/services/guide/milestones';

import { FIXED_TEXT_SCALE } from './GuideLayout';
import { InstructionIcon } from './InstructionIcon';

/** In a shorter window, both rules fit the panel only without their icons. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;
const RULE_ICON_SIZE = 30;

interface ContactSafetyPanelProps {
  milestoneKind: Milestone['kind'];
  isAnnular: boolean;
}

interface RuleTexts {
  filterRule: string;
  opticsRule: string;
}

function CompactRules({ filterRule, opticsRule }: RuleTexts): ReactElement {
  return (
    <View style={styles.compactRules}>
      <AppText>{filterRule}</AppText>
      <AppText variant="caption" color="textSecondary">
        {opticsRule}
      </AppText>
    </View>
  );
}

function IllustratedRules({ filterRule, opticsRule }: RuleTexts): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.ruleRow}>
        <InstructionIcon name="eclipseGlasses" size={RULE_ICON_SIZE} color="accent" />
        <AppText variant="label" style={styles.fill}>
          {filterRule}
        </AppText>
      </View>
      <View style={[styles.ruleRow, { borderTopWidth: 1, borderColor: colors.track }]}>
        <Icon name="camera" size={RULE_ICON_SIZE} color="accent" />
        <AppText variant="label" style={styles.fill}>
          {opticsRule}
        </AppText>
      </View>
    </>
  );
}

/** Fills its parent and is not modal, so the countdown and the instruction stay in view. */
export function ContactSafetyPanel({
  milestoneKind,
  isAnnular,
}: ContactSafetyPanelProps): ReactElement | null {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  const generalRule = isAnnular ? 'annular' : 'filterRule';
  const isFilterChange = milestoneKind === 'unfilteredStart' || milestoneKind === 'unfilteredEnd';
  const rule = isFilterChange ? milestoneKind : generalRule;
  const Rules = windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT ? IllustratedRules : CompactRules;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.backdrop, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surfacePressed, borderColor: colors.track },
        ]}
      >
        <View style={styles.titleLine}>
          <Icon name="shield-checkmark" size={20} color="accent" />
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            style={styles.fill}
          >
            {t('guide.safetyPanel.title')}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={() => setIsDismissed(true)}
          />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 8 }]}>
          <DenseText>
            <Rules
              filterRule={t(`guide.safetyPanel.${rule}`)}
              opticsRule={t('guide.safetyPanel.optics')}
            />
          </DenseText>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, flexShrink: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 8,
    paddingTop: 6,
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  compactRules: { gap: 10 },
  ruleRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 4 },
});
