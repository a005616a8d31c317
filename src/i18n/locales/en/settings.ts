export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Auto', en: 'English', zh: '简体中文' },
  analysisTitle: 'Photo analysis',
  analysisDone: 'Analysis is up to date',
  reanalyze: 'Analyze again',
  reanalyzeTitle: 'Analyze everything again?',
  reanalyzeMessage:
    'Similar photos and search results return as the analysis runs. Your picks, pending items and progress stay as they are.',
  privacyTitle: 'What leaves your phone',
  privacy: {
    photos: {
      title: 'Never your photos',
      message: 'They are read and analyzed on this phone. There is no account, upload or tracking.',
    },
    places: {
      title: 'Rounded locations',
      message:
        'To name a place, a photo’s position is rounded to about 1 km and sent to your phone’s place service.',
    },
    map: {
      title: 'The map area you view',
      message: 'Footprints loads it from Apple Maps or Google Maps when you’re online.',
    },
  },
  permissions: 'Permissions',
  licenses: 'Licenses',
  licensesIntroduction:
    'Keeplight is built with this open-source software. Land outlines come from Natural Earth, in the public domain. On Android, recognition uses ML Kit under Google’s terms.',
  packageCount: { one: '%{count} package', other: '%{count} packages' },
  licensedPackages: 'Software under this license',
};
