/** Exports the Android and iOS bundles, and fails if they or the production binary contain code from a dev/ directory. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpo, runGo } from './toolchain';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'output', 'bundles');
const PLATFORMS = ['android', 'ios'];

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface Artifact {
  name: string;
  modules: string[];
  /** A module that must be listed, which proves that `modules` has the path format that `devPrefix` assumes. */
  expectedModule: string;
  devPrefix: string;
}

function readBundle(platform: string): Artifact {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const modules = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as IndexedSourceMap)
    .flatMap((sourceMap) => sourceMap.sections.flatMap((section) => section.map.sources));
  return { name: `${platform} bundle`, modules, expectedModule: '/app/createApp.tsx', devPrefix: '/dev/' };
}

function readBinary(): Artifact {
  const modules = runGo(['list', '-deps', './cmd/jornada']).trim().split('\n');
  return { name: 'jornada binary', modules, expectedModule: 'jornada/internal/server', devPrefix: 'jornada/dev' };
}

function checkArtifact({ name, modules, expectedModule, devPrefix }: Artifact): void {
  if (!modules.includes(expectedModule)) throw new Error(`The ${name} does not list ${expectedModule}`);
  const devModules = modules.filter((modulePath) => modulePath.startsWith(devPrefix));
  if (devModules.length > 0) throw new Error(`The ${name} contains ${devModules.join(', ')}`);
  console.log(`${name}: ${modules.length} modules, none from ${devPrefix}`);
}

const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
// Hermes bytecode adds nothing to this check, and its compiler is not available for Linux on Arm.
runExpo(['export', ...platformOptions, '--source-maps=true', '--no-bytecode', `--output-dir=${OUTPUT_DIRECTORY}`]);
[...PLATFORMS.map(readBundle), readBinary()].forEach(checkArtifact);
