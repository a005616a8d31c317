export const access = {
  title: 'Keep the photos worth keeping',
  browseTitle: 'Browse every year',
  browseMessage: 'Keeplight needs your library to show it by date and place.',
  privacyTitle: 'Stays on your phone',
  privacyMessage: 'No uploads, no account, no tracking.',
  controlTitle: 'You decide what goes',
  controlMessage: 'Nothing is deleted until you confirm twice.',
  allow: 'Allow',
  deniedTitle: 'Keeplight can’t see your photos',
  deniedMessage:
    'Allow access to photos in Settings, then come back. You can share your whole library or only a few.',
  requestError: 'Your phone didn’t respond. Try again.',
  limitedMessage: 'Showing only the photos you selected',
  changeSelection: 'Change',
  progress: {
    listing: 'Reading your library · %{done} of %{total}',
    details: 'Adding sizes and places · %{done} of %{total}',
  },
  syncError: 'Your library couldn’t be read in full.',
};
