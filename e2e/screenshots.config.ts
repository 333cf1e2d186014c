import {defineConfig} from '@playwright/test';

import {baseConfig} from './support/baseConfig';
import {createScreenProject} from './support/screenProject';

export default defineConfig({
  ...baseConfig,
  projects: [
    createScreenProject('light', 'en', 'small'),
    createScreenProject('light', 'en', 'large'),
    createScreenProject('light', 'ja', 'small'),
    createScreenProject('light', 'ja', 'large'),
    createScreenProject('dark', 'en', 'small'),
    createScreenProject('dark', 'en', 'large'),
    createScreenProject('dark', 'ja', 'small'),
    createScreenProject('dark', 'ja', 'large'),
    {name: 'large-text', testMatch: '*.screens.ts', use: {hasLargeText: true}},
  ],
});
