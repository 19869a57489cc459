/** One file for them all: Metro puts whatever two late files share into the first load. */
export const fetchScreens = () => import('./screens');
