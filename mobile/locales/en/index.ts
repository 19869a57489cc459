export * from './account';
export * from './common';
export * from './debts';
export * from './failures';
export * from './money';
export * from './today';
