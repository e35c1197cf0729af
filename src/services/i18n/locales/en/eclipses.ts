export const eclipses = {
  title: 'Eclipses',
  years: '{{firstYear}} to {{lastYear}}',
  openOcean: 'Over the open ocean',
  moreCountries: '{{countries}} and\u00A0{{omittedCount}}\u00A0more',
  longestDuration: 'Up\u00A0to\u00A0{{duration}}',
  placeVerdict: '{{title}}: {{headline}}',
  switcher: {
    title: 'Choose an eclipse',
    open: 'Change eclipse, now {{date}}',
    notVisible: 'Not visible from here ({{total}})',
    past: 'Past eclipses ({{total}})',
  },
};
