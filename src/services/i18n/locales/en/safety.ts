export const safety = {
  welcomeTitle: 'Welcome to Umbrario',
  title: 'Eye safety',
  intro: 'Six rules before you look. The Sun can damage your eyes for life, without pain.',
  rules: {
    certifiedFilters: {
      title: 'Use only certified filters',
      message: 'Look for ISO\u00A012312-2 on your eclipse glasses.',
    },
    sunglasses: {
      title: 'Sunglasses are not safe',
      message: 'However dark they are. Nor is X-ray film or smoked glass.',
    },
    noSafeMoment: {
      title: 'Annular or partial: no safe moment',
      message: 'Keep your filters on whenever you look.',
    },
    optics: {
      title: 'Cameras and binoculars need their own filter',
      message: 'It goes on the front. Never look through them with eclipse glasses.',
    },
    damagedFilters: {
      title: 'Discard damaged filters',
      message: 'Check for scratches, creases and pinholes first.',
    },
    children: {
      title: 'Supervise children',
      message: 'Stay with them and check that their glasses fit.',
    },
  },
  moreRules: 'More rules below',
  acknowledge: 'I understand',
};
