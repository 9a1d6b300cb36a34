import { screen } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { renderScreen } from '@/testing/renderApp';

test('each imported photo shows its author and licence', async () => {
  apiMock.onGet('/catalog/credits').reply(200, [
    {
      imageUrl: '/images/photos/onion.webp',
      subject: 'Onion',
      author: 'Author',
      license: 'CC BY 4.0',
    },
  ]);

  await renderScreen('Credits');

  expect(await screen.findByText('Author · CC BY 4.0')).toBeOnTheScreen();
});

test('data sources are credited without a connection', async () => {
  apiMock.onGet('/catalog/credits').networkError();

  await renderScreen('Credits');
  await screen.findByText("You're offline");

  expect(screen.getByText(/Open Food Facts/)).toBeOnTheScreen();
});
