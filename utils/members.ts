import type { Membership } from '@/types/api.gen';

export const MEMBER_GROUPS = ['invited', 'admin', 'worker'] as const;

export function getMemberGroup({ role, status }: Membership): (typeof MEMBER_GROUPS)[number] {
  return status === 'invited' ? 'invited' : role;
}

export function isInviteExpired({ inviteExpiresAt }: Membership, nowMs: number): boolean {
  return inviteExpiresAt !== undefined && Date.parse(inviteExpiresAt) <= nowMs;
}
