import { formatDate } from 'src/utils/plainDate';
import { formatPortTime, getPortDate, type Instant } from 'src/utils/portTime';

/** "Tue, Jan 12, 5:00 AM", in port time. */
export function formatInstant(instant: Instant): string {
  return `${formatDate(getPortDate(instant))}, ${formatPortTime(instant)}`;
}
