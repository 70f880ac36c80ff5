import { addDays } from 'date-fns/addDays';

import { buildCompany, buildMembership, COMPANY_ID, INVITE_CODE } from './accountFixtures';
import { defineRoute, ProblemError, type Route } from './route';

export const teamRoutes: Route[] = [
  defineRoute('post', '/companies', ({ data, body: { name, timeZone } }) => {
    data.account.company = buildCompany({ name, timeZone, plan: 'free', workerSeatCount: 0 });
    data.account.membership = buildMembership({ role: 'admin' });
    return data.account;
  }),
  defineRoute('patch', '/company', ({ data, body }) => {
    data.account.company = buildCompany({ ...data.account.company, ...body });
    return data.account.company;
  }),
  defineRoute('post', '/join', ({ data, body }) => {
    if (body.code !== INVITE_CODE) throw new ProblemError(400, 'inviteCodeInvalid');
    data.account.company = buildCompany();
    data.account.membership = buildMembership({ role: 'worker' });
    return data.account;
  }),
  defineRoute('post', '/invites', ({ data, body: { displayName, role = 'worker' } }) => {
    const id = `membership-${data.members.length + 1}`;
    const expiresAt = addDays(new Date(), 7).toISOString();
    const invite = { inviteCode: INVITE_CODE, inviteExpiresAt: expiresAt };
    data.members.unshift({ id, companyId: COMPANY_ID, role, status: 'invited', displayName, ...invite });
    return { membershipId: id, code: INVITE_CODE, expiresAt };
  }),
  defineRoute('get', '/members', ({ data, query: { query = '' } }) => ({
    members: data.members.filter((member) => member.displayName.toLowerCase().includes(query.toLowerCase())),
  })),
  defineRoute('delete', '/members/{membershipId}', ({ data, params }) => {
    data.members = data.members.filter((member) => member.id !== params.membershipId);
  }),
];
