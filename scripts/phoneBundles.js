import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './tools.js';

// Hermes' compiler has no build for Linux on Arm.
const CAN_COMPILE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports a release bundle for each platform, and gives the bytes of its code and its assets. */
export const exportPhoneBundles = (platforms) => {
  const folder = mkdtempSync(join(tmpdir(), 'benchmark-bundles-'));
  const options = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
  ];
  runExpo(['export', ...options, '--output-dir', folder], { API_URL: 'https://gym.example.com' });

  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json')));
  const bytesOf = (path) => statSync(join(folder, path)).size;
  const sizes = platforms.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const assetBytes = [...new Set(assets.map(({ path }) => path))].reduce(
      (sum, path) => sum + bytesOf(path),
      0,
    );
    return { platform, codeBytes: bytesOf(bundle), assetBytes };
  });
  rmSync(folder, { recursive: true });
  return sizes;
};
