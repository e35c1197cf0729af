import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Milestone } from '../../services/guide/milestones';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SCREEN_MARGIN, useTheme } from '../ui/theme';
import { FIXED_TEXT_SCALE } from './GuideLayout';

interface SafetySheetProps {
  milestone: Milestone;
  isAnnular: boolean;
}

/** Fills its parent and is not modal, so the countdown and the instruction stay in view. */
export function SafetySheet({ milestone, isAnnular }: SafetySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  const generalRule = isAnnular ? 'annular' : 'filterRule';
  const rule = 'event' in milestone ? generalRule : milestone.kind;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.backdrop, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surfacePressed, borderColor: colors.track },
        ]}
      >
        <View style={styles.titleLine}>
          <Icon name="shield-checkmark" size={20} color="accent" />
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            style={styles.title}
          >
            {t('guide.safetySheet.title')}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={() => setIsDismissed(true)}
          />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 8 }]}>
          <AppText>{t(`guide.safetySheet.${rule}`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('guide.safetySheet.optics')}
          </AppText>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    flex: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingTop: 6,
  },
  title: { flex: 1 },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
});
