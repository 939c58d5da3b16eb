export const settings = {
  chimes: {
    groupTitle: 'Sound',
    chimeOn: 'Chimes',
    chimeOnDescription: 'Mark each new segment, even in silent mode',
    volume: 'Volume',
    volumePercent: '{{percent}}%',
    sound: 'Chime sound',
    sounds: { bell: 'Bell', marimba: 'Marimba', bowl: 'Singing bowl' },
    preview: 'Play the chime',
    previewFailed:
      "Couldn't play the chime. If that happens in a lesson, the current card flashes.",
    warning: 'Warning chime',
    warningDescription: '1 minute before a segment ends',
  },
  teaching: {
    groupTitle: 'While you teach',
    waitForMe: 'Wait for me',
    waitForMeDescription:
      'Stay on a segment until you move on. Applies from the next lesson you start.',
    alerts: 'Locked-phone alerts',
    alertsDescription: 'A notification at each new segment, outside the app',
    alertsBlocked:
      "Notifications are switched off for Lesson Arc in this device's settings. Allow them there to get alerts.",
    openDeviceSettings: 'Open device settings',
    permissionFailed: "Couldn't ask to send notifications.",
  },
  appearance: {
    groupTitle: 'Appearance',
    schemes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  },
  appGroupTitle: 'This app',
  deleteAll: {
    title: 'Delete all data',
    description: 'Every lesson and setting',
    dialogTitle: 'Delete all data?',
    dialogMessage:
      "Every lesson goes, with its plan, timings, ratings, barriers and analyses, and your settings are reset. A lesson in progress stops. You can't undo this, except by restoring a backup file.",
    confirm: 'Delete everything',
    done: 'All data deleted',
    purgeFailed: "Your lessons are deleted, but some temporary copies couldn't be cleared.",
  },
  about: {
    title: 'About',
    rowTitle: 'About and attribution',
    version: 'Version {{version}}',
    tagline: 'Plan it. Teach it. Reflect on it.',
    privacyGroupTitle: 'Privacy',
    privacyTitle: 'Everything stays on this device',
    privacy:
      'Lesson Arc has no account, collects no data and sends nothing to any server, and its AI runs on the device too.',
    guidelinesGroupTitle: 'UDL Guidelines',
    guidelinesTitle: 'Based on CAST UDL 3.0',
    creditsGroupTitle: 'Credits',
    fontTitle: 'Nunito typeface',
    fontCredit: '© The Nunito Project Authors. SIL Open Font License 1.1.',
    iconsTitle: 'Lucide icons',
    iconsCredit: '© Lucide Icons and Contributors. ISC License.',
  },
} as const;
