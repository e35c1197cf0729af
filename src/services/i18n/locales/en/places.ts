export const places = {
  save: 'Save place',
  edit: 'Edit saved place',
  saved: 'Saved to your places. Go back to add\u00A0another.',
  removed: 'Removed {{label}}',
  removedLastAlerts: 'Removed {{label}}. No place has alerts now.',
  editNamed: 'Rename or remove {{label}}',
  undo: 'Undo',
  limitReached: 'You can save up to {{limit}} places. Remove one to make room.',
  sheet: {
    title: 'Saved place',
    name: 'Name',
    length: '{{length}} / {{limit}}',
    error: {
      empty: 'Give this place a name.',
      tooLong: 'Use {{limit}} characters or fewer.',
    },
    keepName: 'Keep the previous name',
    makePrimary: 'Make this my primary place',
    isPrimary: 'Your primary place',
    primaryHint: 'Home and the widget count down to its eclipse.',
    remove: 'Remove from my places',
  },
  storage: {
    failedWrite: {
      title: 'Your latest changes are not saved',
      message: 'Your phone may be out of space. Free some up before you close Umbrario.',
      toast: 'That change could not be saved to this phone.',
    },
    failedRead: {
      title: 'Some saved data could not be loaded',
      message: 'It has been left as it was. Until it loads, some changes may not be kept.',
    },
    newerVersion: {
      title: 'Some data needs a newer Umbrario',
      message:
        'It has been left as it was. Update the app to see it. Until then, some changes may not be kept.',
    },
    corrupt: {
      title_one: '{{count}} saved item is damaged',
      title_other: '{{count}} saved items are damaged',
      message:
        'Everything else is safe, and a copy stays on this phone. Check your places and settings.',
      acknowledge: 'Got it',
    },
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Your saved places are safe. If an eclipse is under way, keep your eclipse glasses on.',
    action: 'Back to Home',
  },
};
