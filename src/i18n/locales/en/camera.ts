export const camera = {
  styles: {
    general: {
      name: 'General',
      tip: 'Pick one subject, step closer and keep the light behind you.',
    },
    fullBody: {
      name: 'Full-body outfit',
      tip: 'Shoot from waist height and keep the feet near the bottom edge.',
    },
    blackOutfit: {
      name: 'Black outfit',
      tip: 'Exposure is lowered to keep blacks deep. Side light shows the fabric.',
    },
    halfBody: {
      name: 'Half-body portrait',
      tip: 'Hold the phone at eye level and frame from the waist up.',
    },
    candidKids: {
      name: 'Candid kids',
      tip: 'Get down to their height and keep shooting while they play.',
    },
    landscape: {
      name: 'Landscape',
      tip: 'Level the horizon on a grid line and include something nearby.',
    },
    food: { name: 'Food', tip: 'Use window light, not the flash, and shoot from above or at 45°.' },
  },
  framingToggle: 'AI Framing',
  framing: {
    unsteady: 'Hold the phone steady',
    searching: 'Looking for a subject',
    guiding: 'Move the dot onto the crosshair',
    aligned: 'Aligned',
  },
  flash: { off: 'Flash off', auto: 'Flash auto', on: 'Flash on' },
  shutter: 'Take photo',
  switchLens: 'Switch camera',
  lastShot: 'Open the last photo',
  exposure: 'Brightness',
  exposureValue: 'Brightness, %{value} EV',
  lock: 'Lock focus and exposure',
  unlock: 'Unlock focus and exposure',
  locked: 'AE/AF lock',
  starting: 'Starting the camera',
  saving: 'Saving',
  outcome: {
    saved: 'Saved to your library',
    savedCropped: 'Saved, and cropped for better framing',
    captureFailed: 'The photo wasn’t taken. Try again.',
    controlFailed: 'The camera didn’t take that setting. Try again.',
  },
  unsaved: {
    one: '%{count} photo isn’t saved yet.',
    other: '%{count} photos aren’t saved yet.',
  },
  retryFailed: 'Still not saved. Free some space first.',
  discard: {
    action: 'Discard',
    title: { one: 'Discard this photo?', other: 'Discard %{count} photos?' },
    message: {
      one: 'It never reached your library, so it can’t be recovered.',
      other: 'They never reached your library, so they can’t be recovered.',
    },
    confirm: 'Discard for good',
  },
  asking: {
    title: 'Allow the camera',
    message: 'What the camera sees stays on your phone.',
  },
  denied: {
    title: 'Camera access is off',
    message: 'Turn on Camera for Keeplight in Settings to take photos here.',
  },
  noCamera: {
    title: 'No camera found',
    message: 'Keeplight can’t use any camera on this device.',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app and try again.',
  },
};
