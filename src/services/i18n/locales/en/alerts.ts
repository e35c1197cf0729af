export const alerts = {
  title: 'Alerts',
  channel: { general: 'Eclipse alerts', alarm: 'Glasses-on alarm' },
  silentSwitch: 'Take your iPhone out of silent mode and any Focus, or alerts make no sound.',
  kind: {
    dayBefore: 'The day before',
    hourBefore: 'One hour before',
    tenMinBefore: 'Ten minutes before',
    totalityStart: 'Totality begins',
    totalityEnd: 'Totality is ending',
  },
  kindHint: {
    totalityStart: 'Only where it is total',
    totalityEnd: '15 seconds before glasses go back on',
  },
  settingsNote: 'Turn alerts on or off for each place on its own screen. They need no signal.',
  place: {
    switch: 'Alerts for this place',
    isOn: 'Alerts on',
    filtersOnAt: 'Glasses back on at {{time}}',
    followsGuide: 'Totality alerts are now for where you are, as in the live guide.',
    unsaved: 'Saves this place too',
    off: 'They need no signal',
    scheduled_one: '{{count}} alert scheduled',
    scheduled_other: '{{count}} alerts scheduled',
    localTime: 'Local time, {{offset}}',
    otherEclipse: 'For the next eclipse here, on {{date}}.',
    reason: {
      scheduling: 'Scheduling…',
      permission: 'Notifications are not allowed',
      overLimit: 'No room: too many places have alerts',
      failed: 'They could not be scheduled',
      kindsDisabled: 'The alerts still to come are off in Settings',
      replacedByGuide: 'Totality alerts follow the live guide now',
      allElapsed: 'No alerts left for this eclipse',
      noEclipse: 'No eclipse ahead is visible from here',
    },
  },
  none: {
    title: 'No place has alerts',
    offer: 'Turn them on for {{place}}',
  },
  test: {
    send: 'Send a test alert',
    sent: 'The test alert arrives in {{seconds}} seconds. Lock your phone to check that you hear it.',
    denied: 'Notifications are not allowed.',
    failed: 'The test alert could not be scheduled.',
  },
  problem: {
    settingsUnavailable: 'Open your phone’s Settings app and choose Umbrario.',
    denied: {
      title: 'Notifications are off',
      message: 'You get no eclipse alerts until you allow notifications.',
    },
    undetermined: {
      title: 'Alerts need your permission',
      message: 'You get no eclipse alerts until you allow notifications.',
      action: 'Allow notifications',
    },
    inexact: {
      title: 'Alerts may arrive late',
      message: 'Allow “Alarms & reminders” so that your phone does not delay them.',
    },
    soundOff: {
      title: 'Alerts make no sound',
      message: 'Turn on Sounds in Umbrario’s notification settings.',
    },
    silentChannel: {
      title: 'The glasses-on alarm is silent',
      message: 'Give “Glasses-on alarm” a sound in Umbrario’s notification settings.',
    },
    doNotDisturb: {
      title: 'Do Not Disturb is on',
      message: 'It can silence your alerts. Turn it off until the eclipse is over.',
    },
    failed: {
      title: 'Alerts could not be updated',
      message: 'Your phone refused the change, so some may be missing.',
    },
    overLimit: {
      title_one: 'No room for the alerts of {{count}} place',
      title_other: 'No room for the alerts of {{count}} places',
      message:
        'Left out: {{places}}. Your phone limits alerts, so turn them off for another place.',
      more: '{{places}} and {{count}} more',
    },
  },
  notification: {
    start: 'The eclipse begins at {{time}} ({{offset}}).',
    dayBefore: {
      title: '{{place}}: eclipse tomorrow',
      glasses: 'Pack certified ISO 12312-2 eclipse glasses.',
    },
    hourBefore: {
      title: '{{place}}: eclipse in one hour',
      view: 'Find a clear view to the {{direction}}.',
    },
    tenMinBefore: {
      title: '{{place}}: eclipse in ten minutes',
      interval: 'Look at the Sun only through eclipse glasses.',
      throughout: 'Keep your eclipse glasses on throughout: there is no safe moment without them.',
    },
    totalityStart: {
      title: '{{place}}: totality begins',
      interval: 'Keep your glasses on until the Sun is fully covered.',
      throughout: 'Keep your glasses on throughout. Totality is too brief here to be safe.',
    },
    totalityEndFiltered: {
      title: 'Keep your glasses on · {{place}}',
      body: 'Totality is about to end.',
    },
    totalityEnd: {
      title: 'Glasses on now · {{place}}',
      body: 'Totality is about to end. Do not wait for the first sunlight.',
    },
    test: {
      title: 'Test alert',
      body: 'The “Glasses on now” alert will sound like this.',
    },
  },
};
