import { fireEvent, screen } from '@testing-library/react-native';

import Button from '../../src/components/Button';
import { useDialog } from '../../src/hooks/useDialog';
import { finishAnimations, fireModalEvent, renderSheet } from './renderSheet';

const MenuOpener = () => {
  const { showMenu } = useDialog();
  return <Button label="Open menu" onPress={() => showMenu('Menu', [])} />;
};

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
};

test('the Listen Later prompt waits until iOS has dismissed the sheet', async () => {
  await renderSheet();

  fireEvent.press(screen.getByText('Save'));
  await finishAnimations();
  await finishAnimations();
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.queryByText('Remove from Listen Later?')).toBeNull();

  await fireModalEvent('dismiss');
  expect(screen.getByText('Remove from Listen Later?')).toBeOnTheScreen();
});

test('a dialog requested behind the sheet waits for it', async () => {
  await renderSheet(<MenuOpener />);

  await pressButton('Open menu');
  expect(screen.queryByText('Menu')).toBeNull();

  await fireModalEvent('dismiss');
  expect(screen.getByText('Menu')).toBeOnTheScreen();
});

test('a sheet requested behind a dialog waits for it', async () => {
  await renderSheet(<MenuOpener />);
  await fireModalEvent('dismiss');
  await pressButton('Open menu');

  await pressButton('Log Homogenic');
  expect(screen.queryByText('Save')).toBeNull();

  await pressButton('Cancel');
  await fireModalEvent('dismiss');
  expect(screen.getByText('Save')).toBeOnTheScreen();
});
