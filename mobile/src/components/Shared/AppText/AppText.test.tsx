import { render, screen } from '@testing-library/react-native';

import { AppText } from '.';

test.each([
  ['Pantry', { lineHeight: 28, letterSpacing: -0.4 }],
  ['भंडार', { lineHeight: 32, letterSpacing: 0 }],
])('the heading %s has the metrics of its script', (text, expected) => {
  render(<AppText variant="heading">{text}</AppText>);

  expect(screen.getByText(text)).toHaveStyle(expected);
});
