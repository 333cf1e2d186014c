/** Runs the parts of a phone build that need neither Xcode nor the Android SDK. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {checkAutolinking} from './phoneBuild/autolinking';
import {checkBundles} from './phoneBuild/bundles';
import {checkClassNames} from './phoneBuild/classNames';
import {checkCodegen} from './phoneBuild/codegen';
import {checkPermissions} from './phoneBuild/permissions';

/** Returns one message for each problem found. */
type Check = (outputDirectory: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  autolinking: checkAutolinking,
  permissions: checkPermissions,
  codegen: checkCodegen,
  classNames: checkClassNames,
  bundles: checkBundles,
};

async function runChecks(): Promise<void> {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'okatte-phone-build-'),
  );
  try {
    for (const [name, runCheck] of Object.entries(CHECKS)) {
      const problems = await runCheck(path.join(outputDirectory, name));
      console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
      for (const problem of problems) console.error(`  ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, {recursive: true, force: true});
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
