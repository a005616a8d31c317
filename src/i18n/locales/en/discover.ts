export const discover = {
  libraryTitle: 'Your library',
  progress: 'Organizing progress',
  countries: 'Countries',
  cities: 'Cities',
  freed: 'Freed so far',
  whatsNew: 'What’s New',
  popupTitle: 'What’s new in Keeplight',
  version: 'Version %{version}',
  continue: 'Continue',
};
