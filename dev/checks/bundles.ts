// Exports the Android and iOS bundles, prints what they weigh, and fails if dev/ or a test is in
// them. Run with `npx tsx dev/checks/bundles.ts`. It needs no network and no phone SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findStrays } from './strays';

const ROOT = path.join(__dirname, '../..');
const OUTPUT = path.join(ROOT, 'dist');

/** Hermes ships its Linux compiler for x64 alone. */
const HAS_BYTECODE_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function exportBundles(): void {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  if (!HAS_BYTECODE_COMPILER) options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readExported<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));
}

function megabytes(files: string[]): string {
  const bytes = files.reduce((sum, file) => sum + statSync(path.join(OUTPUT, file)).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

exportBundles();

const { fileMetadata } = readExported<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExported<{ sources: string[] }>(`${bundle}.map`);
  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${megabytes([bundle])} of code from ${sources.length} modules,`,
    `${megabytes(assetFiles)} in ${assetFiles.length} assets`,
  );
  for (const stray of findStrays(sources)) {
    console.error(`${platform}: ${stray} must not ship`);
    process.exitCode = 1;
  }
}
