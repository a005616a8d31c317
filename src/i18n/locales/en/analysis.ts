export const analysis = {
  title: {
    hashing: 'Finding similar photos',
    recognizing: 'Analyzing your photos',
    paused: 'Analysis paused',
    stopped: 'Analysis stopped',
  },
  progress: 'Step %{step} of 2 · %{finished}\u00A0of\u00A0%{total}',
  stoppedHint: 'Results couldn’t be saved. Check your free space.',
  pause: 'Pause analysis',
  resume: 'Resume analysis',
  skippedCount: { one: '%{count} item skipped', other: '%{count} items skipped' },
  skippedTitle: 'Skipped items',
  skippedMessage: 'Keeplight couldn’t analyze these, so it never suggests deleting them.',
  cloudOnlyCount: { one: '%{count} is only in iCloud', other: '%{count} are only in iCloud' },
  cloudOnlyHint: 'Keeplight doesn’t download photos. Open them in Apple Photos, then try again.',
  failedCount: { one: '%{count} couldn’t be read', other: '%{count} couldn’t be read' },
  failedHint: 'The usual cause is a damaged file, or a format this phone can’t open.',
};
