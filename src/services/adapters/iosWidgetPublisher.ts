import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';

import type { WidgetEntry, WidgetPublisher } from './widgetPublisher';

/** The same as `name` in the expo-widgets plugin's options. */
const WIDGET_NAME = 'EclipseWidget';

/** WidgetKit renders every entry in advance, in an extension with little memory. */
const DAILY_ENTRY_LIMIT = 60;

/** Stored as a property list, so no value may be null. */
export interface IosWidgetProps {
  entry: WidgetEntry;
  colors: { background: string; textPrimary: string; textSecondary: string; glyph: string };
}

function createProps(entry: WidgetEntry): IosWidgetProps {
  const { background, textPrimary, textSecondary } = darkTheme.colors;
  const glyph = darkTheme.colors[VERDICT_COLOR_TOKENS[entry.glyph]];
  return { entry, colors: { background, textPrimary, textSecondary, glyph } };
}

/** `layout` is a function with the `'widget'` directive. */
export function createIosWidgetPublisher(
  layout: (props: IosWidgetProps, environment: WidgetEnvironment) => ReactElement,
): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, layout);
  return {
    dailyEntryLimit: DAILY_ENTRY_LIMIT,
    publishTimeline: async (entries) =>
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startMs), props: createProps(entry) })),
      ),
  };
}
