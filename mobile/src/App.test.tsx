import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { renderApp } from '@/testing/renderApp';
import { buildReplica, storeReplica } from '@/testing/replica';

test('the temporary files of an earlier run are deleted at start', async () => {
  const { files } = await renderApp({ session: null });

  expect(files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the native colour scheme to %s', async (appearance, expected) => {
  await AsyncStorage.setItem('preferences', JSON.stringify({ appearance }));

  const { setColorScheme } = await renderApp({ session: null });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('the cached pantry is shown before any request is answered', async () => {
  await storeReplica(buildReplica({ pantryItems: [buildItem({ name: 'Eggs' })] }));
  apiMock.reset();
  apiMock.onAny().reply(() => new Promise(() => undefined));

  await renderApp();

  expect(await screen.findByText('Eggs')).toBeOnTheScreen();
});

test('a removed member is told why Household Setup is shown', async () => {
  apiMock.onGet(/^\/sync/).reply(403, { code: 'no_household' });
  apiMock.onGet('/households/current').reply(404, { code: 'not_found' });

  await renderApp();

  expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
});
