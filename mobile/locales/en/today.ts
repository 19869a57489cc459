export const today = {
  noShift: 'No shift open',
  onShiftSince: 'since {{time}}',
  endShift: 'End shift',
  profit: 'Profit today',
  ofGoal: '{{percent}}% of the {{goal}} goal',
  toGo: '{{amount}} to go',
  goalReached: 'Goal reached',
  activeOrder: 'Active order',
  moreOrders: '{{more}} more after it',
  addExpense: 'Add expense',
  addIncome: 'Add income',
  addFare: 'Add fare',
  handoffPending: 'Hand-off pending',
  readyTitle: 'Ready to go?',
  ready: 'You need an open shift to deliver and to record money.',
  noOrderTitle: 'No active order',
  claimOne: 'Claim your next one from the pool.',
  awaitOne: 'An order that the owner gives you shows up here.',
  lacks: {
    both: {
      lead: 'Waiting for the owner.',
      message: 'They have yet to let you claim orders and handle cash. You can start a shift now.',
    },
    cash: {
      lead: 'Prepaid orders only.',
      message: 'To collect money, ask the owner to let you handle cash.',
    },
    claim: {
      lead: 'The owner gives you your orders.',
      message: 'To take them from the pool, ask for the right to claim.',
    },
    suspended: {
      lead: 'You are suspended.',
      message:
        'You get no new work until the owner lifts it. You can still hand off cash and return goods.',
    },
  },
};
