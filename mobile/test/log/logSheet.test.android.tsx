import { fireEvent, screen } from '@testing-library/react-native';

import { finishAnimations, fireModalEvent, renderSheet } from './renderSheet';

test('Back closes the sheet and keeps the draft', async () => {
  const app = await renderSheet();
  fireEvent.changeText(screen.getByLabelText('Review'), 'Half a thought');

  await fireModalEvent('requestClose');

  expect(screen.queryByLabelText('Review')).toBeNull();
  expect(app.store.getState().drafts).toMatchObject({
    'album/1': { body: 'Half a thought' },
  });
});

test('a screen reader adjusts the stars, down to none', async () => {
  await renderSheet();
  const announcedValues = [];

  for (const actionName of [
    'increment',
    'increment',
    'decrement',
    'decrement',
    'decrement',
  ]) {
    fireEvent(screen.getByLabelText('Stars'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await finishAnimations();
    announcedValues.push(
      screen.getByLabelText('Stars').props['aria-valuetext'],
    );
  }

  expect(announcedValues).toEqual([
    '1 star',
    '2 stars',
    '1 star',
    'No stars',
    'No stars',
  ]);
});
