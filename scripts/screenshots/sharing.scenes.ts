import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'link-opened',
    scenario: { incomingUrl: 'umbrario://place?lat=36.01393&lon=-5.60695&eclipse=2027-08-02' },
  },
  { name: 'link-malformed', scenario: { incomingUrl: 'umbrario://place?lat=36.01' } },
];
