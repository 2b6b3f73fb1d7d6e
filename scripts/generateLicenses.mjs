// Writes the Licenses screen's data from the bundled fonts and the direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const FONT_LICENSE_DIRECTORY = 'src/assets/licenses';
const OUTPUT_PATH = 'src/assets/licenses.json';

/** Joins hard-wrapped lines so that the text reflows on a narrow screen. */
function readLicenseText(path) {
  return readFileSync(path, 'utf8')
    .split(/\r?\n\s*\n/)
    .map(paragraph =>
      paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function describeFont(fileName) {
  return {
    name: basename(fileName, '.txt').replaceAll('_', ' '),
    license: 'OFL-1.1',
    text: readLicenseText(join(FONT_LICENSE_DIRECTORY, fileName)),
  };
}

function describePackage(name) {
  const directory = join('node_modules', name);
  const { license } = readManifest(directory);
  const fileName = readdirSync(directory).find(file =>
    /^licen[sc]e/i.test(file),
  );
  const text = fileName
    ? readLicenseText(join(directory, fileName))
    : `Distributed under the ${license} license.`;
  return { name, license, text };
}

const entries = [
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(describeFont),
  ...Object.keys(readManifest('.').dependencies).map(describePackage),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
