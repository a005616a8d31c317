export const discover = {
  libraryTitle: 'Your library',
  summaryError: 'Your totals didn’t load.',
  progress: 'Organizing progress',
  countries: { one: 'Country', other: 'Countries' },
  cities: { one: 'City', other: 'Cities' },
  freed: 'Freed up',
  whatsNew: 'What’s New',
  popupTitle: 'What’s new in Keeplight',
  version: 'Version %{version}',
  continue: 'Continue',
};
