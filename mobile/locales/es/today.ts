export const today = {
  noShift: 'Sin turno abierto',
  onShiftSince: 'desde {{time}}',
  startShift: 'Empezar turno',
  endShift: 'Cerrar turno',
  profit: 'Beneficio de hoy',
  income: 'Ingresos',
  expenses: 'Gastos',
  ofGoal: '{{percent}} % del objetivo de {{goal}}',
  toGo: 'Faltan {{amount}}',
  goalReached: 'Objetivo cumplido',
  activeOrder: 'Pedido activo',
  moreOrders: '{{more}} más después',
  navigate: 'Navegar',
  deliver: 'Entregar',
  goods: 'Mercancía en mano',
  goodsToReturn: 'Por devolver',
  noGoods: 'Nada que devolver',
  readyTitle: '¿Todo listo?',
  ready: 'Necesitas un turno abierto para entregar y apuntar dinero.',
  noOrderTitle: 'Sin pedido activo',
  claimOne: 'Toma el siguiente de la bolsa.',
  awaitOne: 'Aquí aparece el pedido que te asigne el responsable.',
  openPool: 'Abrir la bolsa',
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
