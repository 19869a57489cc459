/** A browser gets these as a file of their own, which no first screen waits for. A phone has them already. */
export const fetchScreens = () => import('./screens');
