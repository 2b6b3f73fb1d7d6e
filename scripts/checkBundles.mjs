// Builds each platform's release bundle, compiles it with Hermes and checks its contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMES_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const DEVELOPMENT_MODULE =
  /^(dev|e2e|jest)\/|^src\/.*\.(web|test)\.|^node_modules\/react-native-web\//;
/** A key in NativeWind's compiled style sheet. */
const STYLE_SHEET_MARKER = '"bg-background":';

function run(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function checkContents(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modules = sources.map(source => relative('.', source));
  if (!modules.includes('src/App.tsx')) {
    throw new Error(
      `The source map of ${bundlePath} does not list src/App.tsx.`,
    );
  }
  const developmentModules = modules.filter(path =>
    DEVELOPMENT_MODULE.test(path),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${developmentModules.join(
        ', ',
      )}`,
    );
  }
  if (!readFileSync(bundlePath, 'utf8').includes(STYLE_SHEET_MARKER)) {
    throw new Error(`${bundlePath} has no NativeWind style sheet.`);
  }
}

// Sequential, because loading Metro's configuration truncates NativeWind's generated files.
for (const platform of ['ios', 'android']) {
  const directory = `build/${platform}`;
  const bundlePath = `${directory}/main.jsbundle`;
  const bytecodePath = `${directory}/main.hbc`;
  mkdirSync(directory, { recursive: true });
  run('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);
  checkContents(bundlePath);
  run(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(
      1,
    )} MB of Hermes bytecode`,
  );
}
