export const widget = {
  dayToGo: 'day to go',
  daysToGo: 'days to go',
  today: 'Today',
  ended: 'Ended',
  nextEclipse: 'Next eclipse',
  noPlace: 'No place saved',
  addPlace: 'Add a place for times',
  notVisible: 'Not visible from here',
  noEclipse: 'No later eclipse',
  openApp: 'Open the app to see it',
  updateApp: 'Update the app',
  filterRule: {
    filtered: 'Glasses on',
    interval: 'Glasses on before totality ends',
    throughout: 'Glasses on throughout',
  },
};
