export const more = {
  reports: 'Informes',
  reportsDetail: 'Beneficio, costes y exportaciones',
  vehicles: 'Vehículos',
  vehiclesDetail: 'Kilometraje, seguro y revisiones',
  shifts: 'Turnos',
  shiftsDetail: 'Quién trabajó, cuándo y cuánto recorrió',
  companyDetail: 'Nombre, objetivo diario y base',
  meDetail: 'Idioma, apariencia y cuenta',
};

export const company = {
  title: 'Empresa',
  dailyGoal: 'Objetivo diario',
  dailyGoalHint:
    'El beneficio que busca cada repartidor al día. Déjalo en blanco si no hay objetivo.',
  base: 'Dirección de la base',
  baseHint: 'Las rutas salen de aquí si no se sabe dónde está el repartidor.',
  baseNeedsPin:
    'Elige una sugerencia o pon el marcador en el mapa para que las rutas salgan de aquí.',
  close: 'Cerrar la empresa',
  closeDetail: 'Y eliminar tu cuenta',
  closeWarning:
    'Se eliminan todos los pedidos, apuntes, deudas, fotos y documentos, y también tu cuenta. Tu equipo pierde el acceso al momento.',
  exportFirst: 'Llévate tus registros',
  typeName: 'Escribe el nombre de la empresa para confirmar',
  nameFirst: 'Escribe el nombre de la empresa',
  closeAction: 'Eliminarlo todo',
};

export const me = {
  roles: {
    owner: 'Responsable',
    worker: 'Repartidor',
  },
  card: 'Mi ficha',
  cardDetail: 'Fiabilidad, permisos y documentos',
  shifts: 'Turnos anteriores',
  outbox: 'Bandeja de salida',
  unsent_one: '{{count}} cambio sin enviar',
  unsent_other: '{{count}} cambios sin enviar',
  contact: 'Nombre y teléfono',
  phoneHint: 'Solo lo ve el responsable. No cambia cómo inicias sesión.',
  settings: 'Ajustes',
  appearance: 'Apariencia',
  appearances: {
    system: 'Automática',
    light: 'Clara',
    dark: 'Oscura',
  },
  account: 'Cuenta',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitarás un código nuevo para volver a entrar.',
  signOutOnShift: 'Tu turno sigue abierto.',
  signOutUnsent_one:
    'Hay {{count}} cambio sin enviar. Se queda en este teléfono y solo se enviará cuando vuelvas a entrar aquí.',
  signOutUnsent_other:
    'Hay {{count}} cambios sin enviar. Se quedan en este teléfono y solo se enviarán cuando vuelvas a entrar aquí.',
  needsConnection: 'Necesita conexión',
  forGood: 'Esto no se puede deshacer.',
  leave: {
    title: 'Dejar la empresa',
    message:
      'Pierdes el acceso a sus pedidos y a tu historial, y se eliminan tus documentos. Después puedes unirte a otra empresa.',
    question: '¿Dejar la empresa?',
    action: 'Dejarla',
  },
  delete: {
    title: 'Eliminar mi cuenta',
    message:
      'Se eliminan tu acceso, tus datos de contacto, tus documentos y tu ubicación. La empresa conserva sus registros de dinero sin tu nombre.',
    question: '¿Eliminar tu cuenta?',
    action: 'Eliminar',
  },
  stillOwed: 'La empresa aún te debe {{amount}}. Después ya no lo verás aquí.',
  firstSettle: 'Aún en tus manos',
  settleFirst: 'Primero resuelve lo pendiente',
  nothingInHand: 'No tienes efectivo, mercancía, pedidos ni turno pendientes.',
  settle: {
    cash: 'Entrega tu efectivo',
    goods: 'Devuelve la mercancía',
    orders: 'Termina o suelta tus pedidos',
    shift: 'Termina tu turno',
  },
};
