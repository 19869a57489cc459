export * from './account';
export * from './alerts';
export * from './command';
export * from './common';
export * from './debts';
export * from './failures';
export * from './money';
export * from './today';
