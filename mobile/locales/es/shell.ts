export const tracking = {
  title: 'Estás de turno',
  body: 'Tallyrun comparte tu posición con el responsable hasta que lo termines.',
};

export const crash = {
  title: 'Algo ha fallado',
  message: 'Todo lo que guardaste está a salvo, también lo que aún no se ha enviado.',
  restart: 'Continuar',
};
