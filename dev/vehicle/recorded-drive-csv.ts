import { readFileSync } from 'node:fs';

import { parse } from 'papaparse';

import { createRecordedDriveModel, type ChannelPoint, type RecordedDrive } from './recorded-drive';

const REQUIRED_COLUMNS = ['time_ms', 'rpm', 'speed_kmh'];
const MAX_DURATION_MS = 24 * 3_600_000;
const MISSING_VALUE_PATTERN = /^\s*(nan|n\/a|null)?\s*$/i;
const THOUSANDS_COMMA_PATTERN = /,(?=\d{3}\b)/g;

interface Row {
  lineNumber: number;
  cells: string[];
}

interface Table {
  columns: string[];
  delimiter: string;
  rows: Row[];
}

/** Throws an error whose one-line message names the file and what is wrong with it. */
export function loadRecordedDrive(path: string): RecordedDrive {
  try {
    return parseRecordedDrive(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new Error(`cannot load ${path}: ${(error as Error).message}`, { cause: error });
  }
}

/** Reads `time_ms`, `rpm`, `speed_kmh` and, if present, `throttle_pct` and `reference_gear`. */
export function parseRecordedDrive(csv: string): RecordedDrive {
  const table = parseTable(csv);
  const rpm: ChannelPoint[] = [];
  const speedKmh: ChannelPoint[] = [];
  const throttlePct: ChannelPoint[] = [];
  const channelsByColumn = Object.entries({ rpm, speed_kmh: speedKmh, throttle_pct: throttlePct });
  const labels = [];
  let endMs = -Infinity;

  for (const row of table.rows) {
    const timeMs = readTime(table, row, endMs);
    for (const [column, points] of channelsByColumn) {
      const value = readNumber(table, row, column);
      if (value !== null) points.push({ timeMs, value });
    }
    labels.push({ timeMs, referenceGear: readNumber(table, row, 'reference_gear') });
    endMs = timeMs;
  }

  if (rpm.length === 0) throw new Error('column rpm has no values');
  if (speedKmh.length === 0) throw new Error('column speed_kmh has no values');
  const startMs = labels[0]?.timeMs ?? endMs;
  if (endMs - startMs > MAX_DURATION_MS) {
    throw new Error(`time_ms spans more than 24 hours: ${startMs} to ${endMs}`);
  }
  const vehicleModel = createRecordedDriveModel({ rpm, speedKmh, throttlePct });
  return { startMs, endMs, vehicleModel, labels };
}

function parseTable(csv: string): Table {
  const lines = csv.split(/\r\n|\r|\n/);
  // Spreadsheets and loggers may put a title above the header.
  const titleLineCount = Math.max(
    lines.findIndex((line) => /time[_ ]ms/i.test(line)),
    0,
  );
  const { delimiter } = parse(lines[titleLineCount] ?? '').meta;
  const tableText = lines.slice(titleLineCount).join('\n');
  const [header = [], ...records] = parse<string[]>(tableText, { delimiter }).data;

  const columns = header.map((name) => name.trim().toLowerCase().replace(/\s+/g, '_'));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`missing column ${missingColumns.join(', ')}`);

  const rows = records
    .map((cells, index) => ({ cells, lineNumber: titleLineCount + index + 2 }))
    // A row with no digit is blank or holds the units.
    .filter(({ cells }) => cells.some((cell) => /\d/.test(cell)));
  return { columns, delimiter, rows };
}

function readTime(table: Table, row: Row, previousMs: number): number {
  const timeMs = readNumber(table, row, 'time_ms');
  if (timeMs === null) throw new Error(`line ${row.lineNumber}: time_ms is empty`);
  if (timeMs >= previousMs) return timeMs;
  throw new Error(`line ${row.lineNumber}: time_ms falls from ${previousMs} to ${timeMs}`);
}

/** Returns null for a missing value or an absent column. */
function readNumber({ columns, delimiter }: Table, row: Row, column: string): number | null {
  const cell = row.cells[columns.indexOf(column)] ?? '';
  if (MISSING_VALUE_PATTERN.test(cell)) return null;
  // Where the decimal mark is a comma, spreadsheets use another delimiter.
  const value = Number(
    delimiter === ',' ? cell.replace(THOUSANDS_COMMA_PATTERN, '') : cell.replace(',', '.'),
  );
  if (Number.isFinite(value)) return value;
  throw new Error(`line ${row.lineNumber}: ${column} is not a number: ${JSON.stringify(cell)}`);
}
