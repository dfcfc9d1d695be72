// Bundles one entry into a directory that the Firebase CLI can run or deploy: `build.ts dev|release [--watch]`.
import { copyFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

const target = process.argv[2] === 'release' ? 'release' : 'dev';
const packageDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(packageDirectory, 'build', target);

const bundler = await context({
  absWorkingDir: packageDirectory,
  entryPoints: [target === 'release' ? 'src/index.ts' : 'dev/index.ts'],
  outfile: path.join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: [...EXTERNAL_PACKAGES],
  // Bundled CommonJS packages call `require` for Node's built-in modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
});
await bundler.rebuild();
await (process.argv.includes('--watch') ? bundler.watch() : bundler.dispose());

const dependencies = Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, manifest.dependencies[name]]));
const engines = { node: target === 'release' ? '24' : process.versions.node.split('.')[0] };
const outputManifest = {
  name: 'fineweight-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  engines,
  dependencies,
};
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(outputManifest, null, 2));

// The Firebase CLI reads the operator's parameters from the directory that it deploys.
if (target === 'release') {
  const parameterFiles = readdirSync(packageDirectory).filter(
    (name) => name.startsWith('.env') && name !== '.env.example',
  );
  for (const name of parameterFiles) copyFileSync(path.join(packageDirectory, name), path.join(outputDirectory, name));
}
