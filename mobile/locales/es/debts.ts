export const debts = {
  owed: 'Por cobrar',
  owes: 'Debe',
  inCredit: 'A su favor',
  emptyTitle: 'Nadie debe nada',
  empty: 'Aquí aparece quien pague menos de lo debido.',
  customer: 'Cliente',
  noHistoryTitle: 'Aún no hay historial',
  noHistory: 'Aquí aparecen las entregas y los pagos.',
  recordPayment: 'Registrar pago',
  savePayment: 'Guardar pago',
  paymentSaved: 'Pago registrado',
  paymentFrom: 'Pago de {{amount}} de {{name}}',
};
