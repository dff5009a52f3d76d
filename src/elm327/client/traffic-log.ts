/** The first entries hold the initialisation, which a bug report needs most, so they are kept. */
const FIRST_ENTRY_COUNT = 200;
const RECENT_ENTRY_COUNT = 800;
const MAX_TEXT_LENGTH = 200;

type EntryKind = 'sent' | 'received' | 'event';

interface LogEntry {
  timeMs: number;
  kind: EntryKind;
  text: string;
}

export interface TrafficLog {
  addEntry(kind: EntryKind, text: string): void;
  /** Returns one line for each entry, with control characters escaped. */
  formatEntries(): string;
}

export function createTrafficLog(): TrafficLog {
  const startMs = performance.now();
  const firstEntries: LogEntry[] = [];
  const recentEntries: LogEntry[] = [];
  let omittedCount = 0;

  return {
    addEntry(kind, text) {
      const timeMs = performance.now() - startMs;
      const entries = firstEntries.length < FIRST_ENTRY_COUNT ? firstEntries : recentEntries;
      entries.push({ timeMs, kind, text: text.slice(0, MAX_TEXT_LENGTH) });
      if (recentEntries.length > RECENT_ENTRY_COUNT) {
        recentEntries.shift();
        omittedCount += 1;
      }
    },
    formatEntries() {
      const gap = omittedCount > 0 ? [`(${omittedCount} entries omitted)`] : [];
      return [...firstEntries.map(formatEntry), ...gap, ...recentEntries.map(formatEntry)].join(
        '\n',
      );
    },
  };
}

function formatEntry({ timeMs, kind, text }: LogEntry): string {
  return `${(timeMs / 1000).toFixed(3)} ${kind} ${kind === 'event' ? text : JSON.stringify(text)}`;
}
