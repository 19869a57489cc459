// A phone runs one copy of the app, so there is nobody to take turns with or to hear from.

export const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => work();

export const onStorageChange: (listener: (key: string) => void) => () => void = () => () =>
  undefined;
