import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@fullspin/contract/errors';
import { afterAll, expect, test } from 'vitest';

import { listOperations } from '../support/openapi';
import { createDeployment } from './support/deployment';
import { corruptBytes, generateMutations } from './support/mutations';
import { createRequestFixture } from './support/validRequests';

const TIMESTAMP = '2026-06-15T10:00:00.000Z';
const UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** One sort key of each shape that a cursor holds. */
const SORT_KEYS = [
  [1],
  ['1'],
  [1, '1'],
  ['2026-06-15', '1'],
  [TIMESTAMP, '1'],
  [TIMESTAMP, UUID],
  [1, TIMESTAMP, '1'],
  [1, TIMESTAMP, UUID],
  ['a', 'a', '1'],
];

const deployment = await createDeployment();
afterAll(deployment.dispose);
const api = await deployment.startInstance();
const operations = await listOperations(api);
const readFixture = await createRequestFixture(api);

const convertToText = value =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const buildUrl = (path, { params, query }) => {
  const entries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, convertToText(value)]);
  const pathname = path.replaceAll(/{(\w+)}/g, (_match, key) =>
    encodeURIComponent(convertToText(params[key])),
  );
  return `${pathname}?${new URLSearchParams(entries)}`;
};

const sendRequest = (member, { method, path }, request) =>
  member[method](buildUrl(path, request), request.body);

/** Returns the requests that got a 5xx, or an error outside the envelope. */
const findFailures = async (member, operation, requests) => {
  const failures = [];
  for (const request of requests) {
    const { status, body } = await sendRequest(member, operation, request);
    if (
      status >= 500 ||
      (status >= 400 && !errorResponseSchema.safeParse(body).success)
    ) {
      failures.push({ request, status, log: api.logLines.at(-1) });
    }
  }
  return failures;
};

/** Returns `request` once for each value of the operation's `sort` or `type`, which selects the query. */
const listVariants = ({ parameters = [] }, request) => {
  const selector = parameters.find(({ name }) =>
    ['sort', 'type'].includes(name),
  );
  return (
    selector?.schema.enum.map(value => ({
      ...request,
      query: { ...request.query, [selector.name]: value },
    })) ?? [request]
  );
};

function* generateRequestMutations(request) {
  for (const partName of ['params', 'query', 'body']) {
    for (const part of generateMutations(request[partName])) {
      // A repeated id would return the first write, and store nothing.
      if (part.id && part.id === request.body?.id) {
        part.id = randomUUID();
      }
      yield { ...request, [partName]: part };
    }
  }
  if (request.body) {
    const bodies = corruptBytes(Buffer.from(JSON.stringify(request.body)), 10);
    yield* [undefined, null, [], ...bodies].map(body => ({ ...request, body }));
  }
}

// Uploads and the socket have test files of their own.
const isJsonRoute = ({ path, requestBody }) =>
  path !== '/chat' && !requestBody?.content['multipart/form-data'];
const isPaged = ({ parameters = [] }) =>
  parameters.some(({ name }) => name === 'cursor');

test.each(operations.filter(isJsonRoute))(
  '$method $path handles mutations of a valid request',
  async operation => {
    const { member, buildRequest } =
      operation.method === 'get'
        ? readFixture
        : await createRequestFixture(api);
    const request = await buildRequest(operation);
    const mutations = generateRequestMutations(request);

    expect((await sendRequest(member, operation, request)).status).toBeLessThan(
      300,
    );
    expect(await findFailures(member, operation, mutations)).toEqual([]);
  },
);

test.each(['artist', 'user'])(
  '%s search handles mutated queries',
  async type => {
    const operation = { method: 'get', path: '/catalogue/search' };
    const requests = Array.from(generateMutations({ q: 'album' }), query => ({
      query: { ...query, type },
    }));

    expect(await findFailures(readFixture.member, operation, requests)).toEqual(
      [],
    );
  },
);

test.each(operations.filter(isPaged))(
  '$method $path handles forged cursors',
  async operation => {
    const { member, buildRequest } = readFixture;
    for (const request of listVariants(
      operation,
      await buildRequest(operation),
    )) {
      const addCursor = sortKey => ({
        ...request,
        query: {
          ...request.query,
          cursor: Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
        },
      });
      const responses = await Promise.all(
        SORT_KEYS.map(sortKey =>
          sendRequest(member, operation, addCursor(sortKey)),
        ),
      );
      const acceptedKey = SORT_KEYS.find(
        (_sortKey, index) => responses[index].status === 200,
      );

      expect(acceptedKey).toBeDefined();
      expect(
        await findFailures(
          member,
          operation,
          Array.from(generateMutations(acceptedKey), addCursor),
        ),
      ).toEqual([]);
    }
  },
);
