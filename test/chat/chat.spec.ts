import { createAlbum } from '../../backend/test/support/albumFactory';
import {
  createConversation,
  createMessage,
} from '../../backend/test/support/chat';
import {
  postLog,
  updateProfileRow,
} from '../../backend/test/support/factories';
import { postBlock } from '../../backend/test/support/socialFactory';
import { expect, test } from '../support/fixtures';
import { dragByTouch } from '../support/touch';

const NOT_SENT_LABEL = 'Not sent – tap to retry';

let sender;
let recipient;
let threadId;

const getComposer = page => page.getByRole('textbox', { name: 'Message' });

const sendText = async (page, text) => {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
};

const openChat = async (app, member) => {
  await app.open(`/messages/${threadId}`, member);
  await expect(app.page.getByText('Say hello')).toBeVisible();
};

const listStoredBodies = async () =>
  (await recipient.get(`/threads/${threadId}/messages`)).body.items
    .map(({ body }) => body)
    .reverse();

test.beforeEach(async ({ api }) => {
  ({ sender, recipient, threadId } = await createConversation(
    api,
    { handle: 'b_sides' },
    { handle: 'crate_digger' },
  ));
});

test('two browsers exchange messages in real time', async ({
  app,
  page,
  secondApp,
}) => {
  await openChat(secondApp, recipient);
  await app.open(`/users/${recipient.id}`, sender);
  await page.getByRole('button', { name: 'Message', exact: true }).tap();

  await sendText(page, 'Heard side two?');
  await expect(secondApp.page.getByText('Heard side two?')).toBeVisible();
  await expect(page.getByText('· Read')).toBeVisible();
  await sendText(secondApp.page, 'Twice already');

  await expect(page.getByText('Twice already')).toBeVisible();
});

test('a banner and the unread count lead to a new message', async ({
  api,
  app,
  page,
}) => {
  await openChat(app, recipient);
  await sendText(page, 'Any tips?');
  await expect.poll(listStoredBodies).toHaveLength(1);
  await page.getByRole('button', { name: 'Back' }).tap();

  await createMessage(api, sender, threadId, 'Try Blue');

  await expect(page.getByText('b_sides sent you a message')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Messages, 1 unread' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).tap();
  await expect(page.getByText('Try Blue')).toBeVisible();
});

test('Conversations opens a thread', async ({ api, app, page }) => {
  await createMessage(api, sender, threadId, 'Try Blue');
  await app.open('/messages', recipient);
  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();

  await page.getByRole('button', { name: 'b_sides Try Blue' }).tap();

  await expect(page.getByRole('heading', { name: 'b_sides' })).toBeVisible();
});

test("acceptance 10: a blocked member can no longer send, or see the blocker's review", async ({
  api,
  app,
  page,
}) => {
  const album = await createAlbum(api);
  await postLog(recipient, album, { review: { body: 'A quiet triumph.' } });
  await postLog(sender, album, { review: { body: 'Too quiet.' } });

  await postBlock(recipient, sender);

  await app.open(`/messages/${threadId}`, sender);
  await expect(
    page.getByText("You can't send messages in this conversation."),
  ).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
  await app.open(`/albums/${album.id}`);
  await expect(page.getByText('Too quiet.')).toBeVisible();
  await expect(page.getByText('A quiet triumph.')).toHaveCount(0);
});

test('a suspended member reads a thread without a composer', async ({
  api,
  app,
  page,
}) => {
  await createMessage(api, recipient, threadId, 'Side two!');
  await updateProfileRow(api, sender, { status: 'suspended' });

  await app.open(`/messages/${threadId}`, sender);

  await expect(page.getByText('Side two!')).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test('a queued message that the server refuses keeps its text and the reason', async ({
  app,
  page,
}) => {
  await openChat(app, sender);
  await app.goOffline();
  await sendText(page, 'Hello?');
  await postBlock(recipient, sender);

  await app.goOnline();

  await expect(
    page.getByRole('button', { name: "Hello? Not sent. You can't send" }),
  ).toBeVisible();
  expect(await listStoredBodies()).toEqual([]);
});

test('acceptance 11: an offline start shows the cached feed, and messages are marked until they arrive once, in order', async ({
  api,
  app,
  page,
}) => {
  await postLog(recipient, await createAlbum(api, { title: 'Pink Moon' }));
  await createMessage(api, sender, threadId, 'Earlier');
  const threadsResponse = page.waitForResponse('**/api/threads');
  await app.open('/feed', sender);
  await threadsResponse;
  await expect(page.getByRole('article')).toContainText('Pink Moon');
  await app.goOffline();

  await app.open('/feed');
  await expect(page.getByRole('status')).toContainText("You're offline");
  await expect(page.getByRole('article')).toContainText('Pink Moon');

  await page.getByRole('button', { name: 'Messages' }).tap();
  await page.getByRole('button', { name: 'You: Earlier' }).tap();
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await app.open(`/messages/${threadId}`);
  await expect(page.getByText(NOT_SENT_LABEL)).toHaveCount(2);

  await app.goOnline();

  await expect.poll(listStoredBodies).toEqual(['Earlier', 'First', 'Second']);
  await expect(page.getByText(NOT_SENT_LABEL)).toHaveCount(0);
  await expect(page.getByText('Second')).toHaveCount(1);
});

test('a message sent during a disconnection appears after it', async ({
  api,
  app,
  page,
}) => {
  await openChat(app, recipient);
  await app.goOffline();
  await createMessage(api, sender, threadId, 'You missed this');

  await app.goOnline();

  await expect(page.getByText('You missed this')).toBeVisible();
});

test('scrolling up loads older messages', async ({ api, app, page }) => {
  for (let number = 1; number <= 55; number++) {
    await createMessage(api, sender, threadId, `Track ${number}`);
  }
  await app.open(`/messages/${threadId}`, recipient);
  await expect(page.getByText('Track 55')).toBeVisible();

  await expect(async () => {
    await dragByTouch(page.locator('body'), { y: 400 });
    await expect(page.getByText('Track 1', { exact: true })).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [0] });
});

test('a notification toggle is saved', async ({ app, page }) => {
  await app.open('/settings/notifications', recipient);

  await page.getByRole('switch', { name: 'Messages' }).tap();

  await expect
    .poll(
      async () => (await recipient.get('/notification-settings')).body.message,
    )
    .toBe(false);
});

test('a push from the gateway shows a banner', async ({ api, app, page }) => {
  await app.open('/feed', recipient);
  await expect
    .poll(() => api.db.selectFrom('device_tokens').select('user_id').execute())
    .toEqual([{ user_id: recipient.id }]);

  await page.evaluate('emitTestPush()');

  await expect(page.getByText('test_push asked to follow you')).toBeVisible();
});
