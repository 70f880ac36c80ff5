function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

const NAME_PARTICLES = ['da', 'de', 'del', 'dos', 'la', 'las', 'los', 'van', 'von', 'y'];

/** Returns "MS" for "Mateo Silva Rocha", and "MÁ" for "María de los Ángeles". */
export function getInitials(name: string): string {
  return splitWords(name)
    .filter((word, index) => index === 0 || !NAME_PARTICLES.includes(word))
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reports whether `text` contains every word of `query`, ignoring accents, case and word order. */
export function matchesQuery(text: string, query: string): boolean {
  return splitWords(foldText(query)).every((word) => foldText(text).includes(word));
}

/** Returns a sorted copy, ignoring accents and case. On Hermes each `localeCompare` would be a native call. */
export function sortByDisplayName<Item extends { displayName: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldText(item.displayName) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Returns a function that shortens a name to its first word, unless two of `names` start with that word. */
export function createNameShortener(names: readonly string[]): (name: string) => string {
  const counts = new Map<string, number>();
  for (const firstName of names.map(getFirstName)) counts.set(firstName, (counts.get(firstName) ?? 0) + 1);
  return (name) => ((counts.get(getFirstName(name)) ?? 0) > 1 ? name : getFirstName(name));
}
