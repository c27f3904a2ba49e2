import { describe, expect, test } from 'vitest';

import { updateProfileRow } from '../support/factories';
import { listOperations } from '../support/openapi';
import { createTestApi } from '../support/testApi';
import { createScenario } from './scenario';
import { PATHS_WITHOUT_OTHER_USERS_CONTENT, VISIBILITY_TABLE } from './table';

const PLACEHOLDER = /{([\w.]+)}/g;
/** Matches a URL that names the owner or one of the owner's lists in its path. */
const OWNED_RESOURCE_URL = /\/{(owner|tierList|\w*ranking)\.id}/i;

const api = await createTestApi();
const scenarios = {
  private: await createScenario(api, 'jazz'),
  public: await createScenario(api, 'folk'),
  deleting: await createScenario(api, 'punk'),
};
await scenarios.public.owner.patch('/profile', { isPrivate: false });
await scenarios.deleting.owner.patch('/profile', { isPrivate: false });
await updateProfileRow(api, scenarios.deleting.owner, { status: 'deleting' });

const fillTemplate = (template, scenario) =>
  template.replace(PLACEHOLDER, (_match, propertyPath) =>
    propertyPath
      .split('.')
      .reduce((value, key) => value[key], scenario)
      .toString(),
  );

/** Requests `url` as every viewer. Returns `[viewerName, response]` pairs. */
const fetchAsEachViewer = (scenario, url) =>
  Promise.all(
    Object.entries(scenario.viewers).map(async ([name, viewer]) => [
      name,
      await viewer.get(fillTemplate(url, scenario)),
    ]),
  );

describe.each(Object.keys(scenarios))('a %s account', accountKind => {
  const scenario = scenarios[accountKind];

  test.each(VISIBILITY_TABLE)(
    'GET %s shows %s to its audience alone',
    async (url, marker, audience) => {
      const responses = await fetchAsEachViewer(scenario, url);

      const viewerNames = responses
        .filter(([, { body }]) =>
          JSON.stringify(body).includes(fillTemplate(marker, scenario)),
        )
        .map(([name]) => name);

      expect(viewerNames).toEqual(audience[accountKind]);
    },
  );
});

const ownedResourceUrls = new Set(
  VISIBILITY_TABLE.map(([url]) => url).filter(url =>
    OWNED_RESOURCE_URL.test(url),
  ),
);

test.each([...ownedResourceUrls])(
  'GET %s is a 404 for a member who may see none of it',
  async url => {
    const permittedNames = VISIBILITY_TABLE.filter(
      ([rowUrl]) => rowUrl === url,
    ).flatMap(([, , audience]) => audience.private);

    const responses = await fetchAsEachViewer(scenarios.private, url);

    const statuses = responses
      .filter(([name]) => name !== 'guest' && !permittedNames.includes(name))
      .map(([, { status }]) => status);
    expect(new Set(statuses)).toEqual(new Set([404]));
  },
);

test("every GET route is in the table or is declared free of other users' content", async () => {
  const toRoutePattern = url => url.split('?')[0].replace(PLACEHOLDER, '*');
  const coveredPatterns = [
    ...VISIBILITY_TABLE.map(([url]) => url),
    ...PATHS_WITHOUT_OTHER_USERS_CONTENT,
  ].map(toRoutePattern);

  const routePatterns = (await listOperations(api))
    .filter(({ method }) => method === 'get')
    .map(({ path }) => toRoutePattern(path));

  expect([...new Set(coveredPatterns)].sort()).toEqual(routePatterns.sort());
});
