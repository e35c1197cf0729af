export const sharing = {
  share: 'Share',
  directions: 'Directions',
  addToCalendar: 'Add to calendar',
  copyCoordinates: 'Copy coordinates',
  search: 'Search',
  shareFailed: 'The share sheet could not be opened.',
  directionsFailed: 'No maps app could be opened.',
  message: {
    date: 'Solar eclipse, {{date}}',
    times: 'Local times ({{offset}}):',
    direction: 'Where to look: {{direction}} ({{azimuth}}), {{altitude}}.',
    filter: {
      throughout:
        'Look only through ISO 12312-2 eclipse glasses. There is no safe moment without them here.',
      exceptInTotality:
        'Look only through ISO 12312-2 eclipse glasses, except while the Sun is completely covered. Put them back on before it reappears.',
    },
    mapLink: 'Map: {{link}}',
    appLink: 'In Umbrario: {{link}}',
  },
  calendar: {
    title: 'Solar eclipse · {{title}} · {{headline}}',
    saved: 'Added to your calendar',
    permissionDenied: 'Calendar access is off.',
    failed: 'No calendar app could be opened.',
  },
  copy: {
    coordinatesCopied: 'Copied {{coordinates}}',
    message: 'Copy text',
    messageCopied: 'Text copied',
    failed: 'That could not be copied.',
  },
};
