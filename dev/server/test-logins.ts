export const OWNER_LOGIN = { identity: 'owner@example.com', name: 'Olga Brandt', role: 'Owner' };
export const WORKER_LOGIN = { identity: 'courier@example.com', name: 'Ana Ruiz', role: 'Courier' };

export const TEST_LOGINS = [OWNER_LOGIN, WORKER_LOGIN];
