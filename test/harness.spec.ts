import { createAlbum } from '../backend/test/support/albumFactory';
import { buildLogInput, createMember } from '../backend/test/support/factories';
import { expect, test } from './support/fixtures';

const fetchStatus = (page, url, options = {}) =>
  page.evaluate(
    request =>
      fetch(request.url, request.options).then(
        response => response.status,
        () => 'failed',
      ),
    { url, options },
  );

test('a request to another host is a violation', async ({ api, app, page }) => {
  await app.open();

  // The API's own port is a host other than the page's.
  await fetchStatus(page, `${api.url}/health`);

  expect(app.violations.splice(0)).toEqual([
    `Request to a foreign host: ${api.url}/health`,
  ]);
});

test('a WebSocket to another host is a violation', async ({
  api,
  app,
  page,
}) => {
  const socketUrl = `${api.url.replace('http', 'ws')}/chat`;
  await app.open();

  await page.evaluate(url => new WebSocket(url).url, socketUrl);

  await expect
    .poll(() => app.violations.splice(0))
    .toEqual([`Request to a foreign host: ${socketUrl}`]);
});

test('an uncaught error is a violation', async ({ app, page }) => {
  await app.open();

  await page.addScriptTag({ content: 'throw new Error("planted")' });

  await expect
    .poll(() => app.violations.splice(0))
    .toEqual([expect.stringContaining('planted')]);
});

test('the API stays unreachable across a restart until goOnline', async ({
  app,
  page,
}) => {
  await app.open();
  await app.goOffline();
  await app.open();
  expect(await fetchStatus(page, '/api/health')).toBe('failed');

  await app.goOnline();

  expect(await fetchStatus(page, '/api/health')).toBe(200);
});

test('a write whose response is dropped still reaches the API', async ({
  api,
  app,
  page,
}) => {
  const member = await createMember(api);
  const log = buildLogInput(await createAlbum(api));
  await app.open('/', member);
  await app.dropNextResponse('POST', '/logs');

  const status = await fetchStatus(page, '/api/logs', {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(log),
  });

  expect(status).toBe('failed');
  expect(await api.db.selectFrom('logs').select('id').execute()).toEqual([
    { id: log.id },
  ]);
});

test('going offline closes an open socket and refuses new ones', async ({
  api,
  app,
  page,
}) => {
  const { accessToken } = await createMember(api);
  const connectSocket = () =>
    page.evaluate(
      token =>
        new Promise(resolve => {
          const socket = (window.testSocket = new WebSocket('/api/chat'));
          socket.onopen = () =>
            socket.send(JSON.stringify({ type: 'auth', accessToken: token }));
          socket.onmessage = socket.onclose = event => resolve(event.type);
        }),
      accessToken,
    );
  await app.open();
  expect(await connectSocket()).toBe('message');

  await app.goOffline();

  await page.waitForFunction(
    () => window.testSocket.readyState === WebSocket.CLOSED,
  );
  expect(await connectSocket()).toBe('close');
});
