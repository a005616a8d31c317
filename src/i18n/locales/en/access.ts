export const access = {
  title: 'Keep the photos worth\u00A0keeping',
  browseTitle: 'Browse every year',
  browseMessage: 'Keeplight needs your library to show it by date and place.',
  privacyTitle: 'Stays on your phone',
  privacyMessage: 'No uploads, no account, no tracking.',
  controlTitle: 'You decide what goes',
  controlMessage: 'Nothing is deleted until you confirm twice.',
  allow: 'Allow',
  deniedTitle: 'Keeplight can’t see your\u00A0photos',
  deniedMessage: 'Allow photo access in Settings, for your whole library or just a few photos.',
  requestError: 'Your phone didn’t respond. Try again.',
  limitedMessage: 'Selected photos only',
  changeSelection: 'Change',
  progress: {
    listing: 'Reading your library · %{done}\u00A0of\u00A0%{total}',
    details: 'Reading details · %{done}\u00A0of\u00A0%{total}',
  },
  syncError: 'Your library couldn’t be read in full.',
  syncDiskFull:
    'Your phone is out of space, so recent changes aren’t shown. You can still delete what’s pending.',
};
