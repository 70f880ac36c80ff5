import { render, screen } from '@testing-library/react-native';

import { Caption } from './Caption';

it.each([
  ['keeps a short phrase on one line', 'Depot · on time', 'Depot · on\u00a0time'],
  ['lets a long phrase wrap', 'Farmacia Central del Cordón · 10:15', 'Farmacia Central del Cordón · 10:15'],
  ['lets a sentence wrap', 'No shifts', 'No shifts'],
])('%s', async (_title, text, expected) => {
  await render(<Caption>{text}</Caption>);

  expect(screen.getByText(text).props.children).toBe(expected);
});
