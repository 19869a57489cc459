export const cash = {
  emptyTitle: 'Aún no hay efectivo',
  empty: 'Aquí aparece el efectivo cobrado, gastado o entregado en caja.',
  giveFloat: 'Dar cambio',
  repay: 'Devolver',
  inDesk: 'En la caja',
  belowZero: 'Ha salido más de lo que entró. ¿Falta un depósito?',
  movements: 'Movimientos de caja',
  seeMovements: 'Ver todos los movimientos',
  emptyDeskTitle: 'Aún no hay movimientos',
  emptyDesk: 'Empieza con un depósito del efectivo que hay ahora en la caja.',
  waiting: 'Pendiente de contar',
  held: 'Efectivo en mano',
  noWorkers: 'Cuando se una un repartidor, aquí verás el efectivo que lleva.',
  invite: 'Invitar a un repartidor',
};

export const earnings = {
  title: 'Ganancias',
  subtitle: 'Aparte del efectivo de la empresa',
  keptApart: 'Pendientes de pago',
  owed: 'Pendiente de pago',
  paidAhead: 'Pagado por adelantado',
  credited: 'Ganado',
  paid: 'Pagado',
  earned: '{{amount}} ganados',
  toPay: '{{amount}} por pagar',
  payOut: 'Pagar',
  nothingOwed: 'No se debe nada',
  addBonus: 'Dar bono',
  emptyTitle: 'Aún no hay ganancias',
  empty: 'Cada entrega suma aquí su tarifa.',
};

export const transfer = {
  kinds: {
    float: {
      name: 'Cambio',
      about: 'Efectivo de la caja para un repartidor',
      save: 'Dar cambio',
      saved: 'Cambio entregado',
    },
    payout: {
      name: 'Pago',
      about: 'Paga a un repartidor lo que ha ganado',
      save: 'Pagar',
      saved: 'Ganancias pagadas',
    },
    deposit: {
      name: 'Depósito',
      about: 'Entra en la caja. No es un ingreso.',
      save: 'Guardar depósito',
      saved: 'Depósito guardado',
    },
    withdrawal: {
      name: 'Retirada',
      about: 'Sale de la caja. No es un gasto.',
      save: 'Guardar retirada',
      saved: 'Retirada guardada',
    },
  },
  blocks: {
    exceeds_earnings: 'Es más que las ganancias pendientes.',
    cannot_handle_cash: 'No puede manejar efectivo. Permíteselo antes en su ficha.',
    worker_unavailable: 'Este repartidor está suspendido o se ha ido.',
  },
  holds: '{{amount}} en mano',
  afterwards: 'Después',
  overdrawTitle: 'La caja quedaría en negativo',
  overdraw:
    'Tiene {{desk}} y quedaría en {{after}}. Si has puesto dinero tuyo, registra un depósito.',
  saveAnyway: 'Guardar igualmente',
};
