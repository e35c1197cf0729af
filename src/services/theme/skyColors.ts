/** The sky is drawn as it looks, so its colours are the same in both themes. */
export const SKY_COLORS = {
  highSun: '#FFF6D8',
  lowSun: '#FFE2A6',
  bead: '#FFFFFF',
  star: '#E8ECFF',
};

/** Where each colour of a gradient lies between the top of the drawing and the horizon. */
export const SKY_STOP_OFFSETS = [0, 0.5, 0.82, 1];

export const SKY_GRADIENTS = {
  totality: {
    highSun: ['#05071A', '#0C1233', '#1A1C44', '#5E4050'],
    lowSun: ['#070920', '#161638', '#4A2A44', '#B0582F'],
  },
  daylight: {
    highSun: ['#1F55A3', '#3571BF', '#5C97D6', '#8DBBE6'],
    lowSun: ['#2C3680', '#8A5A96', '#F07E66', '#FFAE52'],
  },
};

/** The emblem of each eclipse type: its sunlight and the glow around it. */
export const ARTWORK_COLORS = {
  sunlight: '#FFEBBE',
  glow: { total: '#AEB6E8', hybrid: '#FFB067', annular: '#FF8440', partial: '#F6B957' },
};
