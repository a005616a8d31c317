export const common = {
  appName: 'Keeplight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  notNow: 'Not now',
  retry: 'Try again',
  undo: 'Undo',
  clear: 'Clear',
  loading: 'Loading',
  openSettings: 'Open Settings',
  today: 'Today',
  yesterday: 'Yesterday',
  itemCount: { one: '%{count} item', other: '%{count} items' },
  photoCount: { one: '%{count} photo', other: '%{count} photos' },
  videoCount: { one: '%{count} video', other: '%{count} videos' },
  sizeUnknown: 'Size unknown',
  sizeStillCounting: '%{size}, still counting',
  kind: { photo: 'Photo', video: 'Video', live: 'Live Photo', screenshot: 'Screenshot' },
  kinds: { photo: 'Photos', video: 'Videos', live: 'Live Photos', screenshot: 'Screenshots' },
  tabs: {
    index: 'Photos',
    albums: 'Albums',
    cleanup: 'Cleanup',
    footprints: 'Footprints',
    discover: 'Discover',
  },
  loadErrorTitle: 'This didn’t load',
  loadErrorMessage: 'Your photos are safe. Try again in a moment.',
  saveError: 'That change couldn’t be saved. Try again.',
  diskFullError: 'Your phone is out of space, so that change wasn’t saved.',
  failure: {
    diskFull: {
      title: 'Your phone is out of space',
      message:
        'Keeplight can’t save anything. Free some space in your phone’s settings, then try again.',
    },
    damaged: {
      title: 'Keeplight’s data is damaged',
      message:
        'Your photos are not affected. If trying again doesn’t help, reinstalling Keeplight rebuilds its index, without your pending list and progress.',
    },
    newerVersion: {
      title: 'Update Keeplight',
      message:
        'Your data was saved by a newer version. Update the app to open it. Nothing has been changed.',
    },
    unknown: { title: 'Something went wrong', message: 'Your photos and your choices are safe.' },
  },
  notFoundTitle: 'This page doesn’t exist',
  notFoundMessage: 'The link that you followed leads nowhere in Keeplight.',
  goHome: 'Go to Photos',
};
