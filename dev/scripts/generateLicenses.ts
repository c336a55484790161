/** Writes the licence and copyright line of each package that the app depends on directly. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/ui/about/licenses.json';

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  // A font package's last file, LICENSE_FONT, is the one that covers the font.
  const licenseFile = readdirSync(directory).findLast((file) => /^licen[cs]e/i.test(file));
  const licenseText = licenseFile ? readFileSync(path.join(directory, licenseFile), 'utf8') : '';
  return {
    name,
    license: String(readJson(path.join(directory, 'package.json')).license),
    copyright: /^\W*(Copyright [(©\d].*?)\s*$/m.exec(licenseText)?.[1] ?? '',
  };
}

const packageNames = Object.keys(readJson('package.json').dependencies);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packageNames.map(describePackage), null, 2)}\n`);
