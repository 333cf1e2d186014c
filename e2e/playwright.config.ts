import {defineConfig} from '@playwright/test';

import {baseConfig} from './support/baseConfig';
import {createScreenProject} from './support/screenProject';

export default defineConfig({
  ...baseConfig,
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    // One variant of the screenshots, so that axe checks every screen.
    createScreenProject('light', 'en', 'small'),
  ],
});
