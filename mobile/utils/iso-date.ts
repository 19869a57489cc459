import type { Dayjs } from 'dayjs';

/** A calendar day as the API writes it. */
export const isoDate = (day: Dayjs) => day.format('YYYY-MM-DD');
