// Writes the About page's licence texts from the installed packages. It runs after each install.
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {dirname, join} from 'node:path';

import {groupBy} from '@/utils/collections';

const OUTPUT_PATH = 'src/features/settings/data/licenses.json';

/** Matches `LICENSE.md` and `NOTICE`. */
const LICENSE_FILE_PATTERN = /^(licen[sc]e|notice)/i;

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

interface LockedPackage {
  dev?: boolean;
  license?: string;
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => readFileSync(join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

/** The runtime dependencies, including transitive ones. */
function listPackageLicenses(): PackageLicense[] {
  const packages: Record<string, LockedPackage> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  return Object.entries(packages)
    .filter(([directory, {dev}]) => !dev && existsSync(directory))
    .map(([directory, {license = ''}]) => ({
      name: directory.split('node_modules/').at(-1) ?? directory,
      license,
      text: readLicenseText(directory) || license,
    }));
}

const notices = [...groupBy(listPackageLicenses(), ({text}) => text)].map(
  ([text, group]) => ({
    packageNames: [...new Set(group.map(({name}) => name))].join(', '),
    license: group[0]?.license,
    text,
  }),
);

mkdirSync(dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
