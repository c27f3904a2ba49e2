import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useListenLaterSync } from '../../src/hooks/useListenLaterSync';
import { advanceTime, OK, startTestApp } from '../support/testStore';

const EMPTY_PAGE = { ...OK, data: { items: [], nextCursor: null } };

test.each([
  { ageInMinutes: 4, expectedCount: 0 },
  { ageInMinutes: 6, expectedCount: 1 },
])(
  'a return to the foreground after $ageInMinutes minutes reloads the list $expectedCount times',
  async ({ ageInMinutes, expectedCount }) => {
    const app = await startTestApp();
    const respondWithList = jest.fn(() => EMPTY_PAGE);
    app.server.respondToRead = ({ route }) =>
      route === 'GET /listen-later' ? respondWithList() : OK;
    renderHook(useListenLaterSync, {
      wrapper: props => <Provider store={app.store} {...props} />,
    });
    await act(() => advanceTime(ageInMinutes * 60_000));
    respondWithList.mockClear();

    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    onAppStateChange('active');
    await act(() => advanceTime());

    expect(respondWithList).toHaveBeenCalledTimes(expectedCount);
  },
);
