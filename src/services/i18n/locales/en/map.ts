export const map = {
  open: 'Path map',
  line: {
    centreLine: 'Centre line',
    northLimit: 'Northern limit',
    southLimit: 'Southern limit',
    limitStrip: 'On the limit',
  },
};
