import { createNameShortener, getInitials, matchesQuery, sortByDisplayName } from './names';

it.each([
  ['Mateo Silva Rocha', 'MS'],
  ['  ángela ', 'Á'],
  ['🚚 Van', '🚚V'],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('matches a query regardless of accents, case and word order', () => {
  expect(matchesQuery('Lucía Pereira', 'PER lucia')).toBe(true);
});

it('requires every word of a query', () => {
  expect(matchesQuery('Lucía Pereira', 'lucia silva')).toBe(false);
});

it('sorts an accented name with its base letter', () => {
  const items = ['Zoe', 'Álvaro', 'bruno'].map((displayName) => ({ displayName }));

  expect(sortByDisplayName(items).map(({ displayName }) => displayName)).toEqual(['Álvaro', 'bruno', 'Zoe']);
});

it('shortens only the names whose first word is unique', () => {
  const names = ['Mateo Silva', 'Mateo Ruiz', 'Lucía Pereira'];

  expect(names.map(createNameShortener(names))).toEqual(['Mateo Silva', 'Mateo Ruiz', 'Lucía']);
});

it('skips the particles of a name in its initials', () => {
  expect(getInitials('María de los Ángeles')).toBe('MÁ');
});
