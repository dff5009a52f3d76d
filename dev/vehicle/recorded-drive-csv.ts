import { readFileSync } from 'node:fs';

import { parse } from 'papaparse';

import { createRecordedDriveModel, type ChannelPoint, type RecordedDrive } from './recorded-drive';

const REQUIRED_COLUMNS = ['time_ms', 'rpm', 'speed_kmh'];
const MAX_DURATION_MS = 24 * 3_600_000;
const MISSING_VALUE_PATTERN = /^(nan|n\/a|null)?$/i;
const THOUSANDS_COMMA_PATTERN = /,(?=\d{3}\b)/g;

interface DriveRow {
  lineNumber: number;
  timeMs: number;
  /** Returns null for an empty cell or an absent column. */
  getNumber(column: string): number | null;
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
  const rows = parseRows(csv);
  const vehicleModel = createRecordedDriveModel({
    rpm: readRequiredChannel(rows, 'rpm'),
    speedKmh: readRequiredChannel(rows, 'speed_kmh'),
    throttlePct: readChannel(rows, 'throttle_pct'),
  });
  const startMs = rows[0]?.timeMs ?? 0;

  let endMs = startMs;
  for (const { lineNumber, timeMs } of rows) {
    if (timeMs < endMs) {
      throw new Error(`line ${lineNumber}: time_ms falls from ${endMs} to ${timeMs}`);
    }
    endMs = timeMs;
  }
  if (endMs - startMs > MAX_DURATION_MS) {
    throw new Error(`time_ms spans more than 24 hours: ${startMs} to ${endMs}`);
  }

  const labels = rows.map(({ timeMs, getNumber }) => ({
    timeMs,
    referenceGear: getNumber('reference_gear'),
  }));
  return { startMs, endMs, vehicleModel, labels };
}

function parseRows(csv: string): DriveRow[] {
  const lines = csv.split(/\r\n|\r|\n/);
  // Spreadsheets and loggers may put a title above the header.
  const headerIndex = Math.max(
    lines.findIndex((line) => /time[_ ]ms/i.test(line)),
    0,
  );
  const { meta } = parse(lines[headerIndex] ?? '');
  const [header = [], ...records] = parse<string[]>(lines.slice(headerIndex).join('\n'), {
    delimiter: meta.delimiter,
  }).data;

  const columns = header.map((name) => name.trim().toLowerCase().replace(/\s+/g, '_'));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`missing column ${missingColumns.join(', ')}`);

  return records.flatMap((cells, recordIndex) => {
    // A row with no digit is blank or holds the units.
    if (!cells.some((cell) => /\d/.test(cell))) return [];
    const lineNumber = headerIndex + recordIndex + 2;
    const getNumber = (column: string): number | null =>
      parseNumber(
        cells[columns.indexOf(column)] ?? '',
        meta.delimiter,
        `line ${lineNumber}: ${column}`,
      );
    const timeMs = getNumber('time_ms');
    if (timeMs === null) throw new Error(`line ${lineNumber}: time_ms is empty`);
    return [{ lineNumber, timeMs, getNumber }];
  });
}

/** Where the decimal mark is a comma, spreadsheets use another delimiter. */
function parseNumber(cell: string, delimiter: string, location: string): number | null {
  if (MISSING_VALUE_PATTERN.test(cell.trim())) return null;
  const value = Number(
    delimiter === ',' ? cell.replace(THOUSANDS_COMMA_PATTERN, '') : cell.replace(',', '.'),
  );
  if (Number.isFinite(value)) return value;
  throw new Error(`${location} is not a number: ${JSON.stringify(cell)}`);
}

function readChannel(rows: readonly DriveRow[], column: string): ChannelPoint[] {
  return rows.flatMap(({ timeMs, getNumber }) => {
    const value = getNumber(column);
    return value === null ? [] : [{ timeMs, value }];
  });
}

function readRequiredChannel(rows: readonly DriveRow[], column: string): ChannelPoint[] {
  const points = readChannel(rows, column);
  if (points.length === 0) throw new Error(`column ${column} has no values`);
  return points;
}
