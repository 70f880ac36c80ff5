const INVITE_LINK_PATTERN = /^jornada:\/\/join\/([a-z0-9]{6})\/?(?:[?#].*)?$/i;

export function buildInviteLink(code: string): string {
  return `jornada://join/${code}`;
}

/** Returns the invite code of `url`, or undefined for any other link. */
export function parseInviteLink(url: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(url)?.[1].toUpperCase();
}
