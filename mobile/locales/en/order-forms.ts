export const proof = {
  title: 'Proof of delivery',
  receivedBy: 'Received by',
  recipientHint: 'Who took the goods',
  receivedByName: 'Received by {{name}}',
  amount: 'Amount collected',
  due: 'Due {{amount}}',
  paidInFull: 'Paid in full.',
  nothingDue: 'Prepaid. Nothing to collect.',
  short: '{{amount}} short.',
  over: '{{amount}} more than due.',
  overHint: 'Next you choose whether it goes back or counts as a payment.',
  willOwe: '{{name}} will owe {{amount}} in all.',
  surplusTitle: 'Change or payment?',
  overpaidTitle: 'Did they pay more?',
  surplus:
    'That is {{amount}} above the {{due}} due. As a payment it lowers what {{name}} owes, or stays as their credit.',
  giveChange: 'Give {{amount}} change',
  recordDue: 'Record only {{due}}',
  keepAsPayment: 'Keep {{amount}} as a payment',
  photo: 'Delivery photo',
  addSignature: 'Add signature',
  removeSignature: 'Remove signature',
  signature: 'Signature',
  signHere: 'Ask the recipient to sign with a finger.',
  signFirst: 'Sign first',
  position: 'Where it was delivered',
  fromThePin: 'Delivered {{distance}} from the pin',
  confirm: 'Confirm delivery',
  deliveredNext: 'Delivered. Here is your next stop.',
  deliveredLast: 'Delivered. That was your last stop.',
};

export const undelivered = {
  sayWhat: 'Say what happened',
  refuse: {
    title: 'Refusal',
    effect: 'The goods stay in your hands until you return them. Nothing is charged or earned.',
    save: 'Record refusal',
  },
  return: {
    title: 'Return',
    effect:
      'Record this once the goods are back. It closes the order, and nothing is charged or earned.',
    save: 'Record return',
  },
};

export const orderEditor = {
  newRun: 'New run',
  edit: 'Edit order',
  howMany: 'How many orders',
  sides: {
    one: 'One',
    many: 'Many',
  },
  customerHint: 'Name, new or known',
  otherCustomer: 'Choose another customer',
  prepaidHint: '0 if it is prepaid',
  items: 'Items',
  itemsHint: 'What is being delivered',
  note: 'Note for the door',
  noteHint: 'Floor, bell, gate code',
  reference: 'Your reference',
  create: 'Create order',
  saveDraft: 'Save draft',
  draftSaved: 'Saved as a draft',
  saveChanges: 'Save changes',
};
