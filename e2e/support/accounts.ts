import { randomUUID } from 'node:crypto';

import type { Account, Invite, Language, Plan, Role, SessionToken } from '@/types/api.gen';

import { type ApiClient, createApiClient } from './apiClient';
import type { DevServer } from './devServer';

export interface Session extends ApiClient {
  email: string;
  token: string;
}

export interface Member extends Session {
  membershipId: string;
}

export interface Accounts {
  readSignInCode(email: string): Promise<string>;
  signIn(email: string): Promise<Session>;
  /** Creates "Ruta Norte" in Montevideo and returns its admin. */
  createCompany(plan: Plan): Promise<Member>;
  addMember(admin: Session, displayName: string, role?: Role): Promise<Member>;
}

export function createAccounts(server: DevServer, language: Language): Accounts {
  let accountCount = 0;

  async function readSignInCode(email: string): Promise<string> {
    const url = `/dev/mail?to=${encodeURIComponent(email)}`;
    const { messages } = await server.get<{ messages: { subject: string }[] }>(url);
    const code = messages.at(0)?.subject.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`The newest email to ${email} has no sign-in code`);
    return code;
  }

  async function signIn(email: string): Promise<Session> {
    await server.post('/auth/code', { email, language });
    const { token } = await server.post<SessionToken>('/auth/verify', { email, code: await readSignInCode(email) });
    const client = createApiClient(server.url, token);
    await client.patch('/me', { language });
    return { ...client, email, token };
  }

  async function createCompany(plan: Plan): Promise<Member> {
    const session = await signIn(`owner${++accountCount}@example.com`);
    const company = { name: 'Ruta Norte', timeZone: 'America/Montevideo', adminName: 'Ana Suárez' };
    const { membership } = await session.post<Required<Account>>('/companies', company);
    if (plan !== 'free') await session.post('/billing/purchases', { plan, receipt: `sandbox-${randomUUID()}` });
    return { ...session, membershipId: membership.id };
  }

  async function addMember(admin: Session, displayName: string, role: Role = 'worker'): Promise<Member> {
    const { code, membershipId } = await admin.post<Invite>('/invites', { displayName, role });
    const session = await signIn(`${role}${++accountCount}@example.com`);
    await session.post('/join', { code });
    return { ...session, membershipId };
  }

  return { readSignInCode, signIn, createCompany, addMember };
}
