import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import getPort from 'get-port';
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  onTestFinished,
  test,
} from 'vitest';

import { createHttpClient } from '../../backend/test/faults/support/httpClient';
import { buildLogInput } from '../../backend/test/support/factories';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/server';
import { startSmtpInbox } from '../../dev/mail/smtpInbox';
import { resolveRepositoryPath } from '../../dev/paths';
import { runProcess } from './commands';

const TIMEOUT_MS = 300_000;
/** What the Dockerfile's last stage holds before it installs packages. */
const DEPLOYED_PATHS = [
  'package.json',
  'package-lock.json',
  'backend/package.json',
  'contract/package.json',
  'backend/dist',
];

const installDirectory = await mkdtemp(path.join(tmpdir(), 'fullspin-api-'));

beforeAll(async () => {
  for (const relativePath of DEPLOYED_PATHS) {
    await cp(
      resolveRepositoryPath(relativePath),
      path.join(installDirectory, relativePath),
      { recursive: true },
    );
  }
  await runProcess(
    'npm',
    [
      'ci',
      '--workspace=backend',
      '--omit=dev',
      '--legacy-peer-deps',
      '--prefer-offline',
      '--no-audit',
    ],
    { cwd: installDirectory },
  );
}, TIMEOUT_MS);

afterAll(() => rm(installDirectory, { recursive: true }));

/** Returns the options for a process whose settings are .env.example, filled in with a new database. */
const createProcessOptions = async smtpUrl => {
  const databaseName = `${inject('templateName')}_production`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  return {
    cwd: installDirectory,
    env: {
      ...process.env,
      ...parseEnv(
        await readFile(resolveRepositoryPath('.env.example'), 'utf8'),
      ),
      DATABASE_URL: getDatabaseUrl(databaseName),
      SMTP_URL: smtpUrl,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: path.join(installDirectory, 'media'),
      HOST: '127.0.0.1',
      INIT_CWD: installDirectory,
      PORT: await getPort(),
    },
  };
};

/** Starts the built API and returns its URL. */
const startApi = async options => {
  const child = spawn(process.execPath, ['backend/dist/main.js'], {
    ...options,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exited;
  });
  const apiUrl = `http://127.0.0.1:${options.env.PORT}`;
  await expect
    .poll(() => createHttpClient(apiUrl).get('/health'), { timeout: 60_000 })
    .toMatchObject({ status: 200 });
  return apiUrl;
};

test('the install has no development or phone package', () => {
  const packageNames = [
    'esbuild',
    'eslint',
    'expo',
    'metro',
    'react',
    'react-native',
    'smtp-server',
    'tsx',
    'typescript',
    'vitest',
  ];

  expect(
    packageNames.filter(name =>
      existsSync(path.join(installDirectory, 'node_modules', name)),
    ),
  ).toEqual([]);
});

test(
  'a new member finds, logs and rates an imported album',
  async () => {
    const email = 'member@example.com';
    const inbox = await startSmtpInbox();
    onTestFinished(inbox.stop);
    const options = await createProcessOptions(inbox.smtpUrl);
    await writeFile(
      path.join(installDirectory, 'albums.csv'),
      'artist,title\nBjörk,Homogenic\n',
    );
    await runProcess(
      process.execPath,
      ['backend/dist/commands/importCatalogue.js', 'albums.csv'],
      options,
    );
    const apiUrl = await startApi(options);
    const guest = createHttpClient(apiUrl);

    await guest.post('/auth/code', { email });
    const [code] = /\d{6}/.exec(inbox.mails[0].subject);
    const { body: tokens } = await guest.post('/auth/verify', { email, code });
    const member = createHttpClient(apiUrl, tokens.accessToken);
    await member.post('/profile', {
      handle: 'vinyl_fan',
      displayName: 'Vinyl Fan',
      favouriteGenres: ['pop'],
    });
    const [album] = (
      await guest.get('/catalogue/search?type=album&q=bjork+homogenic')
    ).body.items;
    await member.post('/logs', buildLogInput(album, { stars: 4 }));

    expect((await member.get('/diary')).body).toMatchObject({
      items: [{ stars: 4, album: { title: 'Homogenic' } }],
    });
    expect(
      (await guest.get(`/catalogue/albums/${album.id}`)).body,
    ).toMatchObject({
      ratingSum: 4,
      ratingCount: 1,
    });
  },
  TIMEOUT_MS,
);
