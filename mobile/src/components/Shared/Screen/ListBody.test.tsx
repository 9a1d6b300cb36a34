import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ListBody } from './ListBody';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 68 } } };

test('a late layout event of a removed row is ignored', async () => {
  await renderAsync(<ListBody data={['eggs', 'milk']} renderItem={() => null} />);
  const lastCell = screen.UNSAFE_getAllByType(ListCell)[1];
  const { onLayout } = lastCell.findByType(View).props;

  await screen.rerenderAsync(<ListBody data={['eggs']} renderItem={() => null} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
