import { format } from 'date-fns/format';

/** "6 Jan 2027 at 8:05 am", by this device's time zone. */
export function formatMoment(time: string): string {
  return format(new Date(time), "d MMM yyyy 'at' h:mm aaa");
}
