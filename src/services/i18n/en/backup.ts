export const backup = {
  groupTitle: 'Backup',
  systemBackupNote:
    'Your lessons are left out of iCloud and Google backups. To move to a new phone, make a backup file here and restore it there.',
  percent: '{{percent}}%',
  kilobytes: '{{size, number}} KB',
  megabytes: '{{size, number}} MB',
  lessonCount_one: '{{count, number}} lesson',
  lessonCount_other: '{{count, number}} lessons',
  create: {
    title: 'Back up lessons',
    never: 'No backup yet',
    last: 'Last backup {{date}} at {{time}}',
    lastToday: 'Last backup today at {{time}}',
    emptyTitle: 'No lessons to back up yet',
    emptyMessage: 'Once you have planned a lesson, you can keep a copy of it from here.',
    progress: 'Gathering your lessons',
    failedTitle: "Couldn't make the backup",
    failedMessage:
      'Your lessons are still on this device. Check that it has free space, then try again.',
    readyMessage:
      'Your backup is ready. Keep it somewhere other than this device, such as your school drive.',
    privacyNote: 'Anyone who has the file can read your notes in it.',
    saveOrShare: 'Save or share',
    saveToFiles: 'Save to Files',
    share: 'Share',
    saveFailed: "Couldn't save the backup there. Try again, or choose another place.",
    savedTitle: 'Backup made',
    savedMessage: 'To bring these lessons back on any device, choose Restore from a backup.',
  },
  restore: {
    title: 'Restore from a backup',
    description: 'Adds any missing lessons',
    introTitle: 'Bring your lessons back',
    introMessage:
      'Choose a Lesson Arc backup file. Missing lessons are added, and the ones already on this device stay exactly as they are.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    validating: 'Checking the backup',
    adding: 'Adding your lessons',
    doneTitle: 'Backup restored',
    doneMessage: 'The added lessons are in your Lessons tab.',
    nothingAddedTitle: 'Nothing to add',
    nothingAddedMessage: 'This backup has no lessons that this device is missing.',
    added_one: 'Lesson added',
    added_other: 'Lessons added',
    existing: 'Already here',
    unchanged: 'Nothing on this device has changed.',
    failedTitle: "Couldn't restore the backup",
    failedMessage: 'Check that this device has free space, then choose the file again.',
  },
  problems: {
    tooLarge: {
      title: 'This file is too large',
      message: 'It is {{size}}, and a backup can be up to {{maxSize}}.',
    },
    invalidEncoding: {
      title: "Couldn't read this file",
      message:
        "It isn't a Lesson Arc backup, or another program has saved it in a text format other than UTF-8. Choose the original backup file.",
    },
    foreign: {
      title: "This isn't a Lesson Arc backup",
      message: 'Look for a file whose name starts with “Lesson Arc backup” and ends in “.json”.',
    },
    newerFormat: {
      title: 'This backup needs a newer Lesson Arc',
      message: 'It was made by a later version. Update the app, then restore it again.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'The file stops before its end. Download or copy it again, then try once more.',
    },
    invalidStructure: {
      title: 'This backup is damaged',
      message: 'The file has changed since Lesson Arc made it. Try another copy of the backup.',
    },
    invalidLesson: {
      title: 'A lesson in this backup is damaged',
      message:
        "Lesson {{lessonNumber, number}} in the file can't be read. Try another copy of the backup.",
      messageWithTitle:
        "Lesson {{lessonNumber, number}} in the file, “{{title}}”, can't be read. Try another copy of the backup.",
    },
  },
} as const;
