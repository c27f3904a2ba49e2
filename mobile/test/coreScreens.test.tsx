import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';

import App from '../App';
import { TAB_ROLE } from '../src/constants/roles';
import { createPhoneDevice } from '../src/device/phoneDevice';
import { cancelTimersAfterEach } from './support/timers';

configure({ asyncUtilTimeout: 60_000 });

const { apiUrl, tokens, album } = JSON.parse(process.env.API_SEED);

beforeAll(() => {
  // Responses of the real API arrive outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(clearAllMockStorages);
cancelTimersAfterEach();

const openLink = (url, storedTokens = tokens) => {
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(
    storedTokens ? { password: JSON.stringify(storedTokens) } : false,
  );
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App device={createPhoneDevice(apiUrl)} />);
};

test('without a session, Welcome asks for an e-mail address', async () => {
  openLink(null, null);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test.each([
  ['Album', `albums/${album.id}`, 'Strings over beats.'],
  ['Diary', 'diary', 'Homogenic'],
  ['Listen Later', 'listen-later', 'Kind of Blue'],
  ['Profile', 'profile', /vinyl_fan/],
])("%s shows the member's data", async (_name, path, expectedText) => {
  openLink(`fullspin://${path}`);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('the Search tab opens from the Feed', async () => {
  openLink('fullspin://feed');

  await userEvent.press(
    await screen.findByRole(TAB_ROLE.role, {
      name: 'Search',
    }),
  );

  expect(
    await screen.findByLabelText('Albums, artists, people'),
  ).toBeOnTheScreen();
});

test('Find people searches the Users tab', async () => {
  openLink(`fullspin://albums/${album.id}/compare`);

  await userEvent.press(await screen.findByText('Find people'));
  await userEvent.paste(
    await screen.findByLabelText('Albums, artists, people'),
    'v',
  );

  expect(
    await screen.findByRole(TAB_ROLE.role, { name: 'Users' }),
  ).toBeSelected();
});

test('the Log sheet opens from Listen Later and takes a review', async () => {
  openLink('fullspin://listen-later');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Log Kind of Blue' }),
  );
  await userEvent.paste(await screen.findByLabelText('Review'), 'Modal.');

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Modal.');
});
