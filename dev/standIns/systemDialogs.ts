import { createStore, type StoreApi } from 'zustand';

import type { Scenario, ScenarioStore } from '../scenario';
import type { Calendar, CalendarEvent } from '@/services/adapters/calendar';
import type { Clipboard } from '@/services/adapters/clipboard';
import type { ShareSheet } from '@/services/adapters/shareSheet';

/** What another app or a system dialog would be showing now. `SystemDialogPreview` draws it. */
export type SystemDialogStore = StoreApi<{ title: string; text: string } | null>;

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
}

export interface FakeCalendar extends Calendar {
  events: CalendarEvent[];
}

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createSystemDialogStore(): SystemDialogStore {
  return createStore(() => null);
}

export function requireOtherApps({ hasOtherApps }: Scenario): void {
  if (!hasOtherApps) throw new Error('No app handles the request: hasOtherApps is false');
}

export function createFakeShareSheet(
  scenario: ScenarioStore,
  dialog: SystemDialogStore,
): FakeShareSheet {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      requireOtherApps(scenario.getState());
      sharedTexts.push(text);
      dialog.setState({ title: 'Share sheet', text });
    },
  };
}

/** It behaves like iOS 16, where the dialog needs a permission. */
export function createFakeCalendar(
  scenario: ScenarioStore,
  dialog: SystemDialogStore,
): FakeCalendar {
  const events: CalendarEvent[] = [];
  return {
    events,
    async openEventDialog(event) {
      requireOtherApps(scenario.getState());
      if (scenario.getState().promptAnswer === 'denied') return 'permissionDenied';
      events.push(event);
      const [start, end] = [event.startMs, event.endMs].map((ms) => new Date(ms).toISOString());
      const lines = [event.title, start, end, event.timeZone, event.location, '', event.notes];
      dialog.setState({ title: 'Calendar', text: lines.join('\n') });
      return 'saved';
    },
  };
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}
