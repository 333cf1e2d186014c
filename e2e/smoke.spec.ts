import {expect, expectNoAxeViolations, openApp, test} from './support';

test('launches without accessibility violations', async ({page}) => {
  await openApp(page);

  await expectNoAxeViolations(page);
});

test('runs at phone size inside a frame on a wide window', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});

  await page.goto('/');

  const appBody = page.frameLocator('iframe').locator('body[data-launched]');
  await appBody.waitFor();
  expect(await appBody.boundingBox()).toMatchObject({width: 390, height: 844});
});
