export const position = {
  /** One entry for each obstacle to a precise position. */
  problem: {
    undetermined: {
      title: 'Location is not allowed yet',
      message: 'Allow it to get the times for where you stand.',
    },
    denied: {
      title: 'Location is not allowed',
      message: 'Allow it in your phone’s settings to get the times for where you stand.',
    },
    serviceOff: {
      title: 'Location is switched off',
      message: 'Turn on your phone’s location to get the times for where you stand.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position can be kilometres out. Turn on precise location.',
    },
  },
  action: {
    undetermined: 'Allow location',
    denied: 'Open settings',
    serviceOff: 'Turn on location',
    approximate: 'Use precise location',
  },
  timeout: {
    title: 'No position yet',
    message: 'Step outside with a clear view of the sky and try again, or search a town.',
  },
  slowFix: 'This can take a minute, or less under open sky.',
  deniedHint: 'Location access is off. Search, or use the map.',
  settingsUnavailable: 'Your phone’s settings could not be opened.',
};
