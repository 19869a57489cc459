export const common = {
  appName: 'Tallyrun',
  add: 'Añadir',
  amount: 'Importe',
  back: 'Atrás',
  call: 'Llamar a {{name}}',
  choose: 'Elegir',
  clear: 'Borrar',
  close: 'Cerrar',
  delete: 'Eliminar',
  didNotWork: 'No se pudo hacer',
  done: 'Listo',
  edit: 'Editar',
  goHome: 'Ir al inicio',
  language: 'Idioma',
  loading: 'Cargando',
  message: 'Escribir a {{name}}',
  note: 'Nota',
  nothingFound: 'No hay coincidencias.',
  notNow: 'Ahora no',
  ok: 'Entendido',
  optional: 'Opcional',
  pending: 'Pendiente',
  save: 'Guardar',
  saved: 'Guardado',
  search: 'Buscar',
  signOut: 'Cerrar sesión',
  tryAgain: 'Reintentar',
};

export const tabs = {
  today: 'Hoy',
  pool: 'Bolsa',
  orders: 'Pedidos',
  money: 'Dinero',
  me: 'Yo',
  command: 'Central',
  team: 'Equipo',
  more: 'Más',
};

export const states = {
  deniedTitle: 'Acceso denegado',
  denied: 'Esto es de otra persona o ya no existe.',
  offlineTitle: 'No está guardado en este teléfono',
  offline: 'Se cargará solo cuando vuelva la conexión.',
  failedTitle: 'No se pudo cargar',
  notFoundTitle: 'Aquí no hay nada',
  notFound: 'El enlace es incorrecto o está incompleto.',
};

export const banner = {
  offline: 'Sin conexión. Ves datos guardados.',
  offlineWaiting_one: 'Sin conexión. {{count}} cambio en espera.',
  offlineWaiting_other: 'Sin conexión. {{count}} cambios en espera.',
  attention_one: '{{count}} cambio requiere atención.',
  attention_other: '{{count}} cambios requieren atención.',
  sending_one: 'Enviando {{count}} cambio…',
  sending_other: 'Enviando {{count}} cambios…',
  view: 'Ver',
};

export const units = {
  km: '{{value}} km',
  meters: '{{value}} m',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  ago: 'hace {{time}}',
  justNow: 'ahora mismo',
  today: 'Hoy',
  yesterday: 'Ayer',
};

export const photo = {
  photo: 'Foto',
  take: 'Hacer foto',
  retake: 'Repetir',
  use: 'Usar foto',
  gallery: 'Elegir de la galería',
  noCamera: 'Tallyrun no puede usar la cámara. Permítelo en los ajustes o elige una foto.',
  remove: 'Quitar foto',
  open: 'Ampliar: {{name}}',
  share: 'Guardar o compartir',
};
