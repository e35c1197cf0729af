import { createWidget } from 'expo-widgets';

import type { WidgetEntry, WidgetPublisher } from '@/services/adapters/widgetPublisher';
import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';

import { EclipseWidget, type EclipseWidgetProps } from './EclipseWidget';

/** The same as `name` in the expo-widgets plugin's options. */
const WIDGET_NAME = 'EclipseWidget';

/** WidgetKit renders every entry in advance, in an extension with little memory. */
const DAILY_ENTRY_LIMIT = 60;

/** Props are stored as a property list, so none may be null. */
function createProps(entry: WidgetEntry): EclipseWidgetProps {
  const { background, textPrimary, textSecondary } = darkTheme.colors;
  const glyph = darkTheme.colors[VERDICT_COLOR_TOKENS[entry.glyph]];
  return { entry, colors: { background, textPrimary, textSecondary, glyph } };
}

export function createNativeWidgetPublisher(): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, EclipseWidget);
  return {
    dailyEntryLimit: DAILY_ENTRY_LIMIT,
    publishTimeline: async (entries) =>
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startMs), props: createProps(entry) })),
      ),
  };
}
