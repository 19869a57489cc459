export const cash = {
  emptyTitle: 'No cash yet',
  empty: 'Cash that is collected, spent or handed off shows up here.',
  giveFloat: 'Give float',
  repay: 'Repay',
  inDesk: 'In the desk',
  belowZero: 'More has gone out than came in. Is a deposit missing?',
  movements: 'Desk movements',
  seeMovements: 'See every movement',
  emptyDeskTitle: 'Nothing has moved yet',
  emptyDesk: 'Start with a deposit of the cash that is in the desk now.',
  waiting: 'Waiting to be counted',
  held: 'Cash held',
  noWorkers: 'Once a courier joins, the cash that they hold shows up here.',
  invite: 'Invite a courier',
};

export const earnings = {
  title: 'Earnings',
  subtitle: 'Kept apart from company cash',
  keptApart: 'Still to be paid out',
  owed: 'Still owed',
  paidAhead: 'Paid in advance',
  credited: 'Credited',
  paid: 'Paid out',
  earned: '{{amount}} earned',
  toPay: '{{amount}} to pay out',
  payOut: 'Pay out',
  nothingOwed: 'Nothing is owed',
  addBonus: 'Add bonus',
  emptyTitle: 'No earnings yet',
  empty: 'Each delivery adds its fee here.',
};

export const transfer = {
  kinds: {
    float: {
      name: 'Float',
      about: 'Cash from the desk to a courier',
      save: 'Give float',
      saved: 'Float given',
    },
    payout: {
      name: 'Payout',
      about: 'Pay a courier what they have earned',
      save: 'Pay out',
      saved: 'Earnings paid out',
    },
    deposit: {
      name: 'Deposit',
      about: 'Cash put into the desk. It is not income.',
      save: 'Save deposit',
      saved: 'Deposit saved',
    },
    withdrawal: {
      name: 'Withdrawal',
      about: 'Cash taken out. It is not an expense.',
      save: 'Save withdrawal',
      saved: 'Withdrawal saved',
    },
  },
  blocks: {
    exceeds_earnings: 'That is more than the earnings owed.',
    cannot_handle_cash: 'They may not handle cash. Allow it on their card first.',
    worker_unavailable: 'This courier is suspended or has left.',
  },
  holds: '{{amount}} in hand',
  afterwards: 'Afterwards',
  overdrawTitle: 'The desk would go below 0',
  overdraw:
    'It holds {{desk}}, and this leaves {{after}}. If you added cash of your own, record a deposit.',
  saveAnyway: 'Save anyway',
};
