import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A violation fails the test without stopping it, so later screens are checked too. */
export async function expectNoAxeViolations(
  page: Page,
  screenName: string = 'the current screen',
): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG_TAGS)
    // This rule is about scrolling with a desktop keyboard.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const failures = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
  );
  expect.soft(failures, `axe violations on ${screenName}`).toEqual([]);
}
