export const common = {
  appName: 'Tallyrun',
  add: 'Add',
  amount: 'Amount',
  back: 'Back',
  call: 'Call {{name}}',
  choose: 'Choose',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  didNotWork: 'That did not work',
  done: 'Done',
  edit: 'Edit',
  goHome: 'Go to start',
  language: 'Language',
  loading: 'Loading',
  message: 'Message {{name}}',
  note: 'Note',
  nothingFound: 'Nothing matches.',
  notNow: 'Not now',
  ok: 'OK',
  optional: 'Optional',
  pending: 'Pending',
  save: 'Save',
  saved: 'Saved',
  search: 'Search',
  signOut: 'Sign out',
  tryAgain: 'Try again',
};

export const tabs = {
  today: 'Today',
  pool: 'Pool',
  orders: 'Orders',
  money: 'Money',
  me: 'Me',
  command: 'Command',
  team: 'Team',
  more: 'More',
};

export const states = {
  deniedTitle: 'Access denied',
  denied: 'This belongs to someone else, or it no longer exists.',
  offlineTitle: 'Not saved on this phone',
  offline: 'It will load by itself once you are back online.',
  failedTitle: 'This could not be loaded',
  notFoundTitle: 'Nothing here',
  notFound: 'The link is wrong or incomplete.',
};

export const banner = {
  offline: 'Offline. Showing saved data.',
  offlineWaiting_one: 'Offline. {{count}} change is waiting.',
  offlineWaiting_other: 'Offline. {{count}} changes are waiting.',
  attention_one: '{{count}} change needs attention.',
  attention_other: '{{count}} changes need attention.',
  sending_one: 'Sending {{count}} change…',
  sending_other: 'Sending {{count}} changes…',
  view: 'View',
};

export const units = {
  km: '{{value}} km',
  meters: '{{value}} m',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  ago: '{{time}} ago',
  justNow: 'just now',
  today: 'Today',
  yesterday: 'Yesterday',
};

export const photo = {
  photo: 'Photo',
  take: 'Take photo',
  retake: 'Retake',
  use: 'Use photo',
  gallery: 'Choose from gallery',
  noCamera: 'Tallyrun cannot use the camera. Allow it in your settings, or pick a photo instead.',
  remove: 'Remove photo',
  open: 'Enlarge: {{name}}',
  share: 'Save or share',
};
