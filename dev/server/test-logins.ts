export const OWNER_LOGIN = {
  handle: 'owner',
  name: 'Olga Brandt',
  role: 'Owner',
  scene: 'the whole team, live',
};

export const COURIER_LOGIN = {
  handle: 'courier',
  name: 'Ana Ruiz',
  role: 'Courier',
  scene: 'halfway through a run',
};

export const TEST_LOGINS = [OWNER_LOGIN, COURIER_LOGIN];
