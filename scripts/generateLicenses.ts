// Writes the About page's licence list from the installed runtime dependencies.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {dependencies} from '../package.json';

const OUTPUT_PATH = 'src/features/settings/data/licenses.json';

/** Matches `LICENSE.md` and `LICENSE_FONT`. */
const LICENSE_FILE_PATTERN = /^licen[sc]e/i;

/** Matches `Copyright (c) 2015 Example Inc.` on a line of its own. */
const COPYRIGHT_PATTERN = /^ *Copyright (\(c\)|©|\d).*$/gim;

interface LicenseNotice {
  name: string;
  license: string;
  copyrights: string[];
}

function readLicenseNotice(name: string): LicenseNotice {
  const directory = join('node_modules', name);
  const {license} = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const copyrights = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap(
      fileName =>
        readFileSync(join(directory, fileName), 'utf8').match(
          COPYRIGHT_PATTERN,
        ) ?? [],
    )
    .map(line => line.trim());
  return {name, license, copyrights};
}

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify(Object.keys(dependencies).map(readLicenseNotice)),
);
