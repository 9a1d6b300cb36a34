import AsyncStorage from '@react-native-async-storage/async-storage';

import { renderApp } from '@/testing/renderApp';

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
