import type { FC } from 'react';

/** Only a browser has a page to name. */
export const PageTitle: FC<{ title: string }> = () => null;
