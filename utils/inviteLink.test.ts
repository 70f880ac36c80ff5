import { buildInviteLink, parseInviteLink } from './inviteLink';

it.each([buildInviteLink('K7M2QX'), 'jornada://join/k7m2qx', 'jornada://join/K7M2QX/?source=chat'])(
  'reads the code of %s',
  (url) => {
    expect(parseInviteLink(url)).toBe('K7M2QX');
  },
);

it.each([
  'jornada://oauth?code=K7M2QX',
  'jornada://join/',
  'jornada://join/K7M2QX9',
  'https://example.com/join/K7M2QX',
])('ignores %s', (url) => {
  expect(parseInviteLink(url)).toBeUndefined();
});
