import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';

import { ROOT_DIRECTORY, runExpoCommand } from './expoCommand';

// Hermes publishes no bytecode compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lintel-export-'));

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Returns the bundled files, relative to the repository root. */
function readSourcePaths(platform: string): string[] {
  const sourceMap = fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  return sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

before(() => {
  const options = ['--platform', 'all', '--source-maps', '--output-dir', outputDirectory];
  if (!canCompileBytecode) options.push('--no-bytecode');
  const result = runExpoCommand(
    ['expo', 'export', ...options],
    path.join(ROOT_DIRECTORY, 'frontend'),
  );
  assert.ok(result.isSuccess, result.stdout + result.stderr);
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  it(`bundles the production push adapter for ${platform}`, (context) => {
    const bundlePath = getBundlePath(platform);
    const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
    context.diagnostic(`${platform} bundle (${path.extname(bundlePath)}): ${megabytes} MB`);
    assert.ok(readSourcePaths(platform).includes('frontend/services/push/nativePushGateway.ts'));
  });

  it(`bundles no development or test code for ${platform}`, () => {
    const forbiddenPath = /^(dev|e2e|bench)\/|^frontend\/(.*\/)?(testing|__tests__)\//;
    assert.deepEqual(
      readSourcePaths(platform).filter((sourcePath) => forbiddenPath.test(sourcePath)),
      [],
    );
  });
}
