export const settings = {
  title: 'Settings',
  safetyHint: 'Six rules for looking at the Sun',
  display: 'Display',
  use24h: '24-hour time',
  language: { title: 'Language', system: 'System', en: 'English', es: 'Español', fr: 'Français' },
  theme: {
    title: 'Theme',
    hint: 'Light is easier to read in sunshine.',
    system: 'System',
    dark: 'Dark',
    light: 'Light',
  },
  privacy: 'Privacy',
  usageReports: {
    title: 'Usage reports',
    hint: 'Anonymous usage and errors. Never your places or searches.',
  },
  deleteAll: {
    title: 'Delete all places',
    savedCount_zero: 'No places saved',
    savedCount_one: '{{count}} place saved',
    savedCount_other: '{{count}} places saved',
    question: 'Delete all places?',
    message_zero:
      'You have no saved places. This deletes the copies of damaged data left on this phone.',
    message_one:
      'Your saved place will be deleted from this phone, with its alerts and forecast. This cannot be undone.',
    message_other:
      'Your {{count}} saved places will be deleted from this phone, with their alerts and forecasts. This cannot be undone.',
    confirm: 'Delete for good',
    done: 'All places deleted',
  },
  aboutHint: 'Accuracy, privacy and credits',
};
