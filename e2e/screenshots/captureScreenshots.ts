import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { grep: { type: 'string', default: '.' } },
});

if (positionals.length !== 1) {
  console.error('Usage: npm run screenshots -- <output_directory> [--grep <pattern>]');
  process.exit(2);
}

// The test runner supplies the dev server, the browser and the console check.
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, '--grep', values.grep],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(positionals[0]) } },
);
process.exit(status ?? 1);
