import { searchTimeZones } from './timeZones';

function searchNames(query, language = 'en') {
  return searchTimeZones(query, 'America/Montevideo', language).map(({ name }) => name);
}

it('finds a city whose name has a space', () => {
  expect(searchNames('buenos aires')).toEqual(['America/Argentina/Buenos_Aires']);
});

it("finds a zone by its country's name in the user's language", () => {
  expect(searchNames('espana', 'es')).toContain('Europe/Madrid');
});

it('lists the selected zone first, and only once', () => {
  expect(searchNames('').lastIndexOf('America/Montevideo')).toBe(0);
});

it('lists a selected zone that the table lacks', () => {
  expect(searchTimeZones('', 'Asia/Calcutta', 'en')[0]).toEqual({ name: 'Asia/Calcutta', city: 'Calcutta' });
});
