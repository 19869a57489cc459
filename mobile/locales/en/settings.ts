export const more = {
  reports: 'Reports',
  reportsDetail: 'Profit, costs and exports',
  vehicles: 'Vehicles',
  vehiclesDetail: 'Mileage, insurance and service',
  shifts: 'Shifts',
  shiftsDetail: 'Who worked when, and how far',
  companyDetail: 'Name, daily goal and base',
  meDetail: 'Language, appearance and account',
};

export const company = {
  title: 'Company',
  dailyGoal: 'Daily goal',
  dailyGoalHint: 'The profit that each courier aims for in a day. Leave it blank for none.',
  base: 'Base address',
  baseHint: 'Routes start here when a courier’s position is unknown.',
  baseNeedsPin: 'Choose a suggestion or drop a pin, so that routes can start here.',
  close: 'Close the company',
  closeDetail: 'And delete your account',
  closeWarning:
    'Every order, entry, debt, photo and document is deleted, and so is your account. Your couriers lose access at once.',
  exportFirst: 'Take your records with you',
  typeName: 'Type the company’s name to confirm',
  nameFirst: 'Type the company’s name',
  closeAction: 'Delete everything',
};

export const me = {
  roles: {
    owner: 'Owner',
    worker: 'Courier',
  },
  card: 'My card',
  cardDetail: 'Reliability, rights and documents',
  shifts: 'Past shifts',
  outbox: 'Outbox',
  unsent_one: '{{count}} change is not sent yet',
  unsent_other: '{{count}} changes are not sent yet',
  contact: 'Name and phone',
  phoneHint: 'Only the owner sees it. It does not change how you sign in.',
  settings: 'Settings',
  appearance: 'Appearance',
  appearances: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  account: 'Account',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need a new code to sign in again.',
  signOutOnShift: 'Your shift stays open.',
  signOutUnsent_one:
    '{{count}} change has not been sent. It stays on this phone, and goes out only when you sign in here again.',
  signOutUnsent_other:
    '{{count}} changes have not been sent. They stay on this phone, and go out only when you sign in here again.',
  needsConnection: 'Needs a connection',
  forGood: 'This cannot be undone.',
  leave: {
    title: 'Leave the company',
    message:
      'You lose access to its orders and to your history there, and your documents are deleted. You can then join another company.',
    question: 'Leave the company?',
    action: 'Leave',
  },
  delete: {
    title: 'Delete my account',
    message:
      'Your sign-in, contact details, documents and location are deleted. The company keeps its money records without your name.',
    question: 'Delete your account?',
    action: 'Delete',
  },
  stillOwed: 'The company still owes you {{amount}}. You will not see it here afterwards.',
  firstSettle: 'Still in your hands',
  settleFirst: 'Settle what is left first',
  nothingInHand: 'You have no cash, goods, orders or shift in hand.',
  settle: {
    cash: 'Hand off your cash',
    goods: 'Return the goods',
    orders: 'Finish or release your orders',
    shift: 'End your shift',
  },
};
