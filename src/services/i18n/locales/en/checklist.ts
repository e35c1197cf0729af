export const checklist = {
  title: 'Ready for the eclipse',
  remaining_zero: 'All set',
  remaining_one: '{{count}} thing to check',
  remaining_other: '{{count}} things to check',
  hint: 'Charge your phone too. On the day it needs no signal.',
  ready: 'Ready',
  notReady: 'Not ready',
  filters: {
    message: 'A pair each, marked ISO\u00A012312-2, with no scratches, creases or pinholes.',
    unchecked: { title: 'Check your eclipse glasses', action: 'I have checked them' },
    checked: { title: 'Eclipse glasses checked', action: 'Read the safety rules' },
  },
  position: {
    title: 'Precise location is on',
    message: 'The live guide gives the times for where you stand.',
    action: 'See the eclipse from here',
  },
  clock: {
    title: 'No clock error found',
    message: 'Seconds matter, so keep your phone’s time on automatic.',
    noFix: 'The check needs a position. Keep your phone’s time on automatic.',
    action: 'Check again',
    checked: 'The clock was compared with your latest position.',
  },
  notifications: {
    title: 'Notifications are on',
    message: 'Alerts reach you even with the app closed.',
    action: 'Choose alerts',
  },
  sound: {
    title: 'Alert sounds are allowed',
    message: 'Turn up the alarm volume for alerts, and the media volume for the voice.',
    noNotifications: 'They can sound once notifications are allowed.',
  },
};
