import { en } from './en';
import { es } from './es';
import { createI18n, selectLanguage } from './i18n';

/** Replaces each text with the sorted names of its placeholders. A plural form may spell out `count`. */
function extractPlaceholders(value) {
  if (typeof value === 'string') return [...new Set(value.match(/\{\{(?!count\b)\w+/g))].sort();
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, extractPlaceholders(child)]));
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

it.each([
  [['es', 'en'], 'es'],
  [['pt', 'es'], 'es'],
  [['tr'], 'en'],
  [[], 'en'],
])('selects for the phone languages %j the language %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});

it('inserts a name without escaping it', () => {
  expect(createI18n('en').t('team:invite.title', { name: "O'Brien & <Sons>" })).toBe("Invite for O'Brien & <Sons>");
});
