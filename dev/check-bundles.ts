// Reports the size of each exported Hermes bundle, and fails if one is too large or holds dev code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?dev\/|\/node_modules\/(react-native-web|sql\.js)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function checkBundle(platform: 'ios' | 'android'): string[] {
  const { bundle } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const sizeBytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  console.log(
    `${platform} Hermes bundle: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `forbidden source=${source}`);
  // Guards the pattern above, which relies on paths relative to the project root.
  if (!sources.includes('/index.ts')) problems.push('the source map lacks source=/index.ts');
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`sizeBytes=${sizeBytes}, maxBytes=${MAX_BUNDLE_BYTES}`);
  }
  return problems.map((problem) => `Invalid ${platform} bundle: ${problem}`);
}

for (const problem of [...checkBundle('ios'), ...checkBundle('android')]) {
  console.error(problem);
  process.exitCode = 1;
}
