export const compass = {
  title: 'Where to look',
  event: {
    c1: 'Start',
    totalityStart: 'Totality\nbegins',
    annularityStart: 'Ring\nbegins',
    max: 'Maximum',
    totalityEnd: 'Totality\nends',
    annularityEnd: 'Ring\nends',
    c4: 'End',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
  },
  turnLeft: 'Turn {{degrees}}° left',
  turnRight: 'Turn {{degrees}}° right',
  aligned: 'Straight ahead',
  bearings: 'Facing {{heading}} · Sun at {{azimuth}}',
  sunBearing: 'Sun at {{azimuth}}',
  status: {
    waiting: { title: 'Finding north…' },
    disturbed: {
      title: 'Move phone in a figure eight',
      message: 'Keep it away from magnets, cars and railings',
    },
    sideways: {
      title: 'Straighten the phone',
      message: 'Hold it flat or upright, not on its side',
    },
  },
  dial: 'Compass dial. The arrow points to {{azimuth}}.',
  fists_one: 'about {{count}} fist\nat arm’s length',
  fists_other: 'about {{count}} fists\nat arm’s length',
  horizon: 'Horizon',
  overhead: 'Overhead',
  skyline: 'Skyline {{altitude}}',
  clearView: 'No hills hide the ring. Check this direction for trees and buildings.',
  tilt: 'Phone tilt {{degrees}}°',
  tiltHint: 'At {{degrees}}°, the phone’s top edge points to where the Sun will be.',
  altitude: {
    low: {
      title: 'You need a clear horizon',
      message: 'The Sun will be very low. Even a distant hill to the {{direction}} can hide it.',
    },
    overhead: {
      title: 'Almost overhead',
      message: 'Direction hardly matters. Only a roof or a tree above you can hide the Sun.',
    },
  },
  arcHint: 'The gold arc is the Sun’s path during the eclipse.',
  trueBearing: 'Clockwise from true north',
  magneticBearing: '{{degrees}}° on a hand compass',
  access: {
    undetermined: {
      title: 'Turn on the live compass',
      message: 'It uses the motion sensors to show which way you face. Nothing leaves this phone.',
    },
    denied: {
      title: 'Motion access is off',
      message: 'Allow it in your phone’s settings to see the live compass.',
    },
    timedOut: {
      title: 'The compass is not responding',
      message: 'Use these numbers with a map or a hand compass.',
    },
    noSensor: {
      title: 'This phone has no compass',
      message: 'Use these numbers with a map or a hand compass.',
    },
  },
  allowMotion: 'Allow motion sensors',
  remote: 'You are {{distance}} from this spot.\nCheck the skyline once you are there.',
  safety: 'Never look at the Sun without certified filters.',
  notVisible: {
    title: 'Not visible from here',
    message: 'There is no direction to check. Choose another eclipse or another place.',
    action: 'Back to the place',
  },
};
