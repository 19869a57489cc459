export const proof = {
  title: 'Prueba de entrega',
  receivedBy: 'Recibido por',
  recipientHint: 'Quién lo recibe',
  receivedByName: 'Recibido por {{name}}',
  amount: 'Importe cobrado',
  due: 'A cobrar: {{amount}}',
  paidInFull: 'Pagado por completo.',
  nothingDue: 'Ya pagado. Nada que cobrar.',
  short: 'Faltan {{amount}}.',
  over: '{{amount}} de más.',
  overHint: 'Ahora eliges si se devuelve o cuenta como pago.',
  willOwe: '{{name}} deberá {{amount}} en total.',
  surplusTitle: '¿Cambio o pago?',
  overpaidTitle: '¿Ha pagado de más?',
  surplus:
    'Son {{amount}} más que los {{due}} a cobrar. Como pago, baja la deuda de {{name}} o queda a su favor.',
  giveChange: 'Dar {{amount}} de cambio',
  recordDue: 'Registrar solo {{due}}',
  keepAsPayment: 'Guardar {{amount}} como pago',
  photo: 'Foto de la entrega',
  addSignature: 'Añadir firma',
  removeSignature: 'Quitar firma',
  signature: 'Firma',
  signHere: 'Pide a quien lo recibe que firme con el dedo.',
  signFirst: 'Falta la firma',
  position: 'Dónde se entregó',
  fromThePin: 'Entregado a {{distance}} del marcador',
  confirm: 'Confirmar entrega',
  deliveredNext: 'Entregado. Esta es tu próxima parada.',
  deliveredLast: 'Entregado. Era tu última parada.',
};

export const undelivered = {
  sayWhat: 'Cuenta qué pasó',
  refuse: {
    title: 'Rechazo',
    effect: 'La mercancía queda contigo hasta que la devuelvas. No se cobra ni se gana nada.',
    save: 'Registrar rechazo',
  },
  return: {
    title: 'Devolución',
    effect:
      'Regístralo cuando la mercancía esté de vuelta. Cierra el pedido, y no se cobra ni se gana nada.',
    save: 'Registrar devolución',
  },
};

export const orderEditor = {
  newRun: 'Nueva ruta',
  edit: 'Editar pedido',
  howMany: 'Cuántos pedidos',
  sides: {
    one: 'Uno',
    many: 'Varios',
  },
  customerHint: 'Nombre, nuevo o conocido',
  otherCustomer: 'Elegir otro cliente',
  prepaidHint: '0 si ya está pagado',
  items: 'Artículos',
  itemsHint: 'Qué se entrega',
  note: 'Nota para la entrega',
  noteHint: 'Piso, timbre, código del portal',
  reference: 'Tu referencia',
  create: 'Crear pedido',
  saveDraft: 'Borrador',
  draftSaved: 'Guardado como borrador',
  saveChanges: 'Guardar cambios',
};
