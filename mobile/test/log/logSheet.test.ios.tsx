import { fireEvent, screen } from '@testing-library/react-native';

import { finishAnimations, fireModalEvent, renderSheet } from './renderSheet';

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
