// Usage: tsx scripts/checkBundleSources.ts <export_directory>
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|e2e|bench|src\/test-utils)\//;
/** Its presence shows that the source paths have the form that `FORBIDDEN_SOURCE` expects. */
const REQUIRED_SOURCE = '/src/core/createApp.tsx';

function readSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(join(process.argv[2], '_expo/static/js', platform));
  assert.ok(sources.includes(REQUIRED_SOURCE), `The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
