import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../../src/components/ui/Icon';
import { PillGroup } from '../../src/components/ui/PillGroup';
import { Section } from '../../src/components/ui/Section';
import { Sheet } from '../../src/components/ui/Sheet';
import { CONTROL_RADIUS, darkTheme, FONTS } from '../../src/components/ui/theme';
import { Touchable } from '../../src/components/ui/Touchable';
import { i18nByLanguage } from '../../src/services/i18n/i18n';
import { searchLocations } from '../../src/services/search/searchLocations';
import type { ScenarioStore } from '../scenario';
import type { StandIns } from '../standIns/createStandIns';
import { SCENARIO_CHOICES } from './scenarioChoices';
import { WidgetPreview } from './WidgetPreview';

interface ScenarioPanelProps {
  scenario: ScenarioStore;
  standIns: StandIns;
}

function PanelInput({
  hint,
  onSubmit,
}: {
  hint: string;
  onSubmit(text: string): void;
}): ReactElement {
  return (
    <TextInput
      placeholder={hint}
      placeholderTextColor={darkTheme.colors.textSecondary}
      autoCorrect={false}
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
      style={styles.input}
    />
  );
}

function ScenarioControls({ scenario, standIns }: ScenarioPanelProps): ReactElement {
  const state = useStore(scenario);

  function setTime(text: string): void {
    if (!Number.isNaN(Date.parse(text))) scenario.setState({ time: text });
  }

  function setPosition(text: string): void {
    const result = searchLocations(text);
    if (result.kind === 'invalid') return;
    const point = result.kind === 'coordinates' ? result.point : result.places.at(0);
    if (!point) return;
    const { latitude, longitude } = point;
    scenario.setState({ position: { latitude, longitude, elevationM: null, accuracyM: 8 } });
  }

  return (
    <>
      <PanelInput hint="Any time: 2027-08-02T08:44:00Z" onSubmit={setTime} />
      <PanelInput hint="Any position: a town or coordinates" onSubmit={setPosition} />
      {SCENARIO_CHOICES.map(({ title, field, valuesByLabel }) => {
        const labels = Object.keys(valuesByLabel);
        return (
          <Section key={field} title={title}>
            <PillGroup
              options={labels.map((label) => ({ value: label, label }))}
              value={labels.find((label) => valuesByLabel[label] === state[field]) ?? ''}
              onValueChange={(label) => scenario.setState({ [field]: valuesByLabel[label] })}
            />
          </Section>
        );
      })}
      <Section title="Widget">
        <WidgetPreview publisher={standIns.widgetPublisher} nowMs={standIns.clock.getTimeMs()} />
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
      <I18nextProvider i18n={i18nByLanguage.en}>
        <Sheet title="Scenario" onClose={() => setIsOpen(false)}>
          <ScenarioControls {...props} />
        </Sheet>
      </I18nextProvider>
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
  input: {
    padding: 14,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: darkTheme.colors.surface,
    color: darkTheme.colors.textPrimary,
    fontFamily: FONTS.regular,
  },
});
