export default {
  add: 'Add a photo',
  photos_one: '{{number}} photo',
  photos_other: '{{number}} photos',
  stars: '{{rating}} out of {{most}} stars',
  loading: 'Opening your journal',
  empty: {
    title: 'Keep your best skies',
    message:
      'Add a photo, and Rimlight files it with its place, its light and that day’s sky score.',
  },
  failed: {
    title: 'Your journal could not be opened',
    message: 'Your entries have not been changed. Try again, or restart your phone.',
  },
  unreadable_one: 'One entry could not be read. It is still on your phone. Try updating Rimlight.',
  unreadable_other:
    '{{count}} entries could not be read. They are still on your phone. Try updating Rimlight.',
  calendar: {
    title: 'Calendar',
    none: 'No photos this month',
  },
  entry: {
    zoom: 'Enlarge the photo',
    photo: 'Photo',
    notDownloaded: 'The photo is not on this phone yet',
    older: 'Older entry',
    newer: 'Newer entry',
    share: 'Share',
    forecast: {
      sunrise: 'Sunrise forecast',
      sunset: 'Sunset forecast',
    },
    skyWaiting: 'Added once you are online',
    noSky: 'No score for this day',
    gone: {
      title: 'This entry was deleted',
      message: 'It was deleted on another phone that shares your journal.',
    },
  },
  timing: {
    before: {
      sunrise: '{{duration}} before sunrise',
      sunset: '{{duration}} before sunset',
    },
    at: {
      sunrise: 'At sunrise',
      sunset: 'At sunset',
    },
    after: {
      sunrise: '{{duration}} after sunrise',
      sunset: '{{duration}} after sunset',
    },
  },
  delete: {
    title: 'Delete this entry?',
    message:
      'The entry and Rimlight’s copy of its photo will be gone for good, on every phone that you sync.',
    failed: 'The entry could not be deleted. Free some space on your phone and try again.',
  },
  sync: {
    local: 'Waiting to sync',
    uploading: 'Syncing',
    synced: 'Synced',
    failed: 'Not synced',
    failedMessage: 'This entry could not be synced. It is safe on this phone.',
    tooLarge: 'This photo is too large to sync. It is safe on this phone.',
  },
  editor: {
    newTitle: 'New entry',
    editTitle: 'Edit entry',
    start: 'Start with a photo',
    startHint: 'Its date, time and place are filled in for you.',
    library: 'Choose a photo',
    camera: 'Take a photo',
    preparing: 'Preparing the photo',
    date: 'Date',
    time: 'Time',
    place: 'Place',
    rating: 'Your rating',
    note: 'Note',
    notePlaceholder: 'The light, the lens, what to try next time',
    noTime: 'This photo does not say when it was taken. Check the date and time.',
    noPosition: 'This photo does not say where it was taken. Choose the place.',
    unfinished: 'Not saved yet. Check: {{fields}}.',
    saveFailed: 'The entry could not be saved. Free some space on your phone and try again.',
    photoProblem: {
      tooLarge: 'This photo is larger than {{most}} MB. Choose a smaller copy of it.',
      unreadable:
        'This photo could not be opened. Choose another, or free some space on your phone.',
      denied: 'Rimlight is not allowed to use the camera.',
    },
    fault: {
      date: 'This date is still to come. Choose the day that you took the photo.',
      place: 'Choose the place where you took the photo.',
      rating: 'Give the photo 1 to 5 stars.',
      note: 'A note can have up to {{most}} characters, and this one has {{length}}.',
    },
  },
}
