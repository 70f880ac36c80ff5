import { type Member, test as base } from '../support';
import { createHeadlessPhone, type HeadlessPhone } from './headlessPhone';
import { installManualClock, type ManualClock } from './manualClock';

export interface HeadlessFixtures {
  admin: Member;
  worker: Member;
  manualClock: ManualClock;
  /** Returns another phone of `worker`. */
  createPhone: (apiUrl?: string) => Promise<HeadlessPhone>;
  phone: HeadlessPhone;
}

/** A Pro company with one worker, whose phone runs in the test process. */
export const test = base.extend<HeadlessFixtures>({
  admin: async ({ accounts }, provide) => provide(await accounts.createCompany('pro')),
  worker: async ({ accounts, admin }, provide) => provide(await accounts.addMember(admin, 'Mateo Silva')),

  async manualClock({ clock, server }, provide) {
    const manualClock = installManualClock({ clock, server });
    await provide(manualClock);
    manualClock.uninstall();
  },

  async createPhone({ manualClock, server, worker }, provide) {
    const phones: HeadlessPhone[] = [];
    await provide(async (apiUrl = server.url) => {
      const phone = await createHeadlessPhone(apiUrl, manualClock, worker);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  phone: async ({ createPhone }, provide) => provide(await createPhone()),
});
