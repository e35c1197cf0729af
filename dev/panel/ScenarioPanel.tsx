import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ScenarioStore } from '../scenario';
import type { StandIns } from '../standIns/createStandIns';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CONTROL_RADIUS } from '@/components/ui/metrics';
import { PillGroup } from '@/components/ui/PillGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS } from '@/components/ui/typography';
import { Formatter } from '@/services/i18n/formatter';
import { getResultLocations } from '@/services/search/resultLocations';
import { searchLocations } from '@/services/search/searchLocations';
import { darkTheme } from '@/services/theme/colors';

import { SCENARIO_CHOICES } from './scenarioChoices';
import { ScheduledAlertList } from './ScheduledAlertList';
import { WidgetPreview } from './WidgetPreview';

interface ScenarioPanelProps {
  scenario: ScenarioStore;
  standIns: StandIns;
}

interface PanelInputProps {
  hint: string;
  /** Returns the reason why `text` was rejected, or null once it is applied. */
  onSubmit(text: string): string | null;
}

function PanelInput({ hint, onSubmit }: PanelInputProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={hint}
        placeholder={hint}
        placeholderTextColor={darkTheme.colors.textSecondary}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={({ nativeEvent }) => setError(onSubmit(nativeEvent.text))}
        style={styles.input}
      />
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

function ScenarioControls({ scenario, standIns }: ScenarioPanelProps): ReactElement {
  const state = useStore(scenario);
  const format = new Formatter('en', true);
  const nowMs = standIns.clock.getTimeMs();
  const clockText = `${format.formatDate(nowMs, 0, 'short')}, ${format.formatShortTime(nowMs, 0)} UTC`;
  const positionText = state.position ? format.formatCoordinates(state.position) : 'no position';

  function setTime(text: string): string | null {
    if (Number.isNaN(Date.parse(text))) return `"${text}" is not an ISO 8601 time.`;
    scenario.setState({ time: text });
    return null;
  }

  function setPosition(text: string): string | null {
    const point = getResultLocations(searchLocations(text)).at(0);
    if (!point) return `"${text}" is neither a town nor coordinates.`;
    const { latitude, longitude } = point;
    scenario.setState({ position: { latitude, longitude, elevationM: null, accuracyM: 8 } });
    return null;
  }

  return (
    <>
      <AppText color="textSecondary">{`The simulated phone: ${clockText}, ${positionText}.`}</AppText>
      <PanelInput hint="Any time: 2027-08-02T08:44:00Z" onSubmit={setTime} />
      <PanelInput hint="Any position: a town or coordinates" onSubmit={setPosition} />
      {SCENARIO_CHOICES.map(({ title, field, valuesByLabel }) => {
        const labels = Object.keys(valuesByLabel);
        return (
          <Section key={field} title={title}>
            <PillGroup
              options={labels.map((label) => ({ value: label, label }))}
              value={labels.find((label) => shallow(valuesByLabel[label], state[field])) ?? ''}
              onValueChange={(label) => scenario.setState({ [field]: valuesByLabel[label] })}
            />
          </Section>
        );
      })}
      <Section title="Scheduled alerts">
        <ScheduledAlertList scheduler={standIns.alertScheduler} />
      </Section>
      <Section title="Widget">
        <WidgetPreview publisher={standIns.widgetPublisher} nowMs={nowMs} />
      </Section>
    </>
  );
}

/** A tab at the screen's edge that opens the controls of the simulated phone. */
export function ScenarioPanel(props: ScenarioPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        aria-label="Scenario"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="flask" size={14} />
      </Touchable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title="Scenario" onClose={() => setIsOpen(false)}>
        <ScenarioControls {...props} />
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    paddingHorizontal: 3,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: darkTheme.colors.track,
  },
  field: { gap: 6 },
  input: {
    padding: 14,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: darkTheme.colors.surface,
    color: darkTheme.colors.textPrimary,
    fontFamily: FONTS.regular,
  },
});
