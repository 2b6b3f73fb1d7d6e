import dayjs from 'dayjs';

import { preventLineBreaks } from './lineBreaks';

/** Formats an ISO date or timestamp in local time: "Jan 17, 2027". */
export function formatDate(date: string | Date): string {
  return preventLineBreaks(dayjs(date).format('MMM D, YYYY'));
}

/** Formats the local date as the API expects it: "2027-01-17". */
export function formatIsoDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Formats the local time of an ISO or epoch timestamp with the device's 12 or 24 hour clock. */
export function formatTime(timestamp: string | number): string {
  const time = new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return preventLineBreaks(time);
}
