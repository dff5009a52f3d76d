/** Returns "Today, 18:42" or "3 Mar, 18:42", in the phone's locale. */
export function formatDriveDate(startedAt: string): string {
  const date = new Date(startedAt);
  return `${formatDay(date)}, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}

function formatDay(date: Date): string {
  const today = new Date();
  if (date.toDateString() === today.toDateString()) return 'Today';
  const year = date.getFullYear() === today.getFullYear() ? {} : ({ year: 'numeric' } as const);
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', ...year });
}
