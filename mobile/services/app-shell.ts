/** A phone has the app installed, so there is nothing to keep. */
export const keepAppSaved: () => void = () => undefined;
