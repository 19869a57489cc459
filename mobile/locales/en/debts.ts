export const debts = {
  owed: 'Owed',
  owes: 'Owes',
  inCredit: 'In credit',
  emptyTitle: 'Nobody owes anything',
  empty: 'A customer who pays less than is due shows up here.',
  customer: 'Customer',
  noHistoryTitle: 'No history yet',
  noHistory: 'Deliveries and payments show up here.',
  recordPayment: 'Record payment',
  savePayment: 'Save payment',
  paymentSaved: 'Payment recorded',
  paymentFrom: 'Payment of {{amount}} from {{name}}',
};
