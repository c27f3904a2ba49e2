import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { globSync } from 'tinyglobby';

import { resolveRepositoryPath } from '../../dev/paths';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/signIn';
import { createScenario } from './scenario';
import { VIEW_GROUPS } from './views';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const listRouteNames = () =>
  globSync('*.tsx', {
    cwd: resolveRepositoryPath('mobile/src/navigations'),
    absolute: true,
  })
    .flatMap(file => [
      ...readFileSync(file, 'utf8').matchAll(/\.Screen\s[^>]*?name="(\w+)"/g),
    ])
    .map(([, name]) => name);

/** Replaces the navigation state through the browser's history, which is faster than a reload. */
const resetToPath = (page, path) =>
  page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);

const expectNoSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this mode does not open a second page per run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions).toEqual([]);
};

const checkView = async (page, { path, taps = [], readyText }, scenario) => {
  await resetToPath(page, typeof path === 'string' ? path : path(scenario));
  for (const [role, name] of taps) {
    await page.getByRole(role, { name, exact: true }).last().tap();
  }
  const uncoveredElements = page.locator(':not([aria-hidden="true"] *)');
  await expect(
    page.getByText(readyText).and(uncoveredElements).first(),
  ).toBeVisible();

  await expectNoSeriousViolations(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

test('every route of the navigators has a view for axe', () => {
  const coveredNames = Object.values(VIEW_GROUPS)
    .flat()
    .map(({ route }) => route);

  expect(new Set(['Tabs', ...coveredNames])).toEqual(new Set(listRouteNames()));
});

for (const [groupName, views] of Object.entries(VIEW_GROUPS)) {
  test(`axe finds nothing serious on the ${groupName} screens`, async ({
    api,
    app,
    page,
  }) => {
    const scenario = await createScenario(api);
    await app.open('/feed', scenario.member);
    await expect(page.getByRole('article').first()).toBeVisible();

    for (const view of views) {
      await test.step(`${view.route}: ${view.readyText}`, () =>
        checkView(page, view, scenario));
    }
  });
}

test('axe finds nothing serious on Onboarding with its errors', async ({
  api,
  app,
  page,
}) => {
  await app.open('/');
  await signInWithCode(page, api, 'listener@example.com');
  await page.getByRole('button', { name: 'Start my diary' }).tap();
  await expect(page.getByRole('alert').first()).toBeVisible();

  await expectNoSeriousViolations(page);
});
