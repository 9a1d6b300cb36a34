import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderApp';

test.each(['Your data is never sold', 'Bill photos are never stored'])(
  'the page states "%s"',
  async (name) => {
    await renderScreen('Privacy');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);
