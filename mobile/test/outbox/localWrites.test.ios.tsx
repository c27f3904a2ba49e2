import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useLocalWrites } from '../../src/hooks/useLocalWrites';
import { buildItem } from '../listenLater/itemFactory';
import { buildCreation, NO_RESPONSE, startTestApp } from '../support/testStore';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const onRender = jest.fn();

const ListScreen = () => {
  const writes = useLocalWrites({ queryKey: 'list' });
  onRender(writes.map(({ operation }) => operation.type));
  return null;
};
const CoveringScreen = () => null;

let app;
beforeEach(async () => {
  app = await startTestApp();
  app.server.respond = () => NO_RESPONSE;
  render(
    <Provider store={app.store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Covering" component={CoveringScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  onRender.mockClear();
});

const queueWrite = operation => act(() => app.queueWrites(operation));

test('the focused screen renders a queued log', async () => {
  await queueWrite(buildCreation('log-1'));

  expect(onRender).toHaveBeenLastCalledWith(['createLog']);
});

test('a bookmark causes no render', async () => {
  await queueWrite({ type: 'saveListenLater', item: buildItem('Karma') });

  expect(onRender).not.toHaveBeenCalled();
});

test('a covered screen renders a queued log only once it is focused', async () => {
  act(() => navigation.navigate('Covering'));
  await queueWrite(buildCreation('log-1'));
  expect(onRender).not.toHaveBeenCalled();

  act(() => navigation.goBack());

  expect(onRender).toHaveBeenLastCalledWith(['createLog']);
});
