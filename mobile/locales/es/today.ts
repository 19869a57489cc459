export const today = {
  noShift: 'Sin turno abierto',
  onShiftSince: 'desde {{time}}',
  endShift: 'Terminar',
  profit: 'Beneficio de hoy',
  ofGoal: '{{percent}} % del objetivo de {{goal}}',
  toGo: 'Faltan {{amount}}',
  goalReached: 'Objetivo cumplido',
  activeOrder: 'Pedido activo',
  moreOrders: '{{more}} más después',
  addExpense: 'Anotar gasto',
  addIncome: 'Anotar ingreso',
  addFare: 'Anotar carrera',
  handoffPending: 'Entrega de caja pendiente',
  readyTitle: '¿Todo listo?',
  ready: 'Necesitas un turno abierto para entregar y apuntar dinero.',
  noOrderTitle: 'Sin pedido activo',
  claimOne: 'Toma el siguiente de la bolsa.',
  awaitOne: 'Aquí aparece el pedido que te asigne el responsable.',
  lacks: {
    both: {
      lead: 'Esperando al responsable.',
      message: 'Aún debe permitirte tomar pedidos y manejar efectivo. Ya puedes empezar un turno.',
    },
    cash: {
      lead: 'Solo pedidos ya pagados.',
      message: 'Para cobrar, pide al responsable que te permita manejar efectivo.',
    },
    claim: {
      lead: 'El responsable te asigna los pedidos.',
      message: 'Para tomarlos de la bolsa, pídele permiso.',
    },
    suspended: {
      lead: 'Tu cuenta está suspendida.',
      message:
        'No recibes trabajo nuevo hasta que el responsable la reactive. Aún puedes entregar la caja y devolver mercancía.',
    },
  },
};
