import { screen } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { ProblemError } from '@/dev/api/route';
import { buildShift } from '@/dev/api/trackingFixtures';
import { findButton, pickTime, pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

function renderMemberTimesheet(
  shift = buildShift({ startedAt: '2027-01-04T10:02:41Z', endedAt: '2027-01-04T23:00:00Z' }),
) {
  const params = { membershipId: WORKER_MEMBERSHIP_ID, from: '2027-01-04', to: '2027-01-10' };
  return renderApp({ screen: 'MemberTimesheet', params, data: { shifts: [shift] } });
}

async function saveShift(user, reason) {
  await user.paste(screen.getByLabelText('Reason'), reason);
  await pressButton('Save shift');
}

it('adds a missing shift and lists it', async () => {
  const { user } = await renderMemberTimesheet();
  await pressButton('Add shift');
  await saveShift(user, 'Phone was broken');

  expect(await findButton(/08:00 – 16:00/)).toBeOnTheScreen();
});

it('corrects the end time and leaves the start as recorded', async () => {
  const { api, user } = await renderMemberTimesheet();
  await pressButton(/07:02 – 20:00/);
  await pressButton('Correct times');
  await pressButton('End: 20:00');
  await pickTime('16:00');
  await saveShift(user, 'Forgot to end');

  expect(api.getRequests('post', '/shifts/{shiftId}/corrections')).toMatchObject([
    { body: { startedAt: '2027-01-04T10:02:41Z', endedAt: '2027-01-04T19:00:00.000Z', reason: 'Forgot to end' } },
  ]);
});

it('ends a forgotten shift', async () => {
  const shift = buildShift({ startedAt: new Date(Date.now() - 9 * 3_600_000).toISOString() });
  const { user } = await renderMemberTimesheet(shift);
  await pressButton(/On shift/);
  await pressButton('End shift');
  await saveShift(user, 'Left it running');

  expect(shift.state).toBe('ended');
});

it('requires a reason', async () => {
  const { user } = await renderMemberTimesheet();
  await pressButton('Add shift');
  await saveShift(user, '  ');

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
});

it('keeps the form when the server refuses the times', async () => {
  const { api, user } = await renderMemberTimesheet();
  api.failRoute('post', '/members/{membershipId}/shifts', new ProblemError(409, 'shiftOverlap'));
  await pressButton('Add shift');
  await saveShift(user, 'Phone was broken');

  expect(await screen.findByText('Those times overlap another workday.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Phone was broken');
});

it('asks before discarding edits', async () => {
  const { user } = await renderMemberTimesheet();
  await pressButton('Add shift');
  await user.paste(screen.getByLabelText('Reason'), 'Phone');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('rejects an end time in the future', async () => {
  const shift = buildShift({ startedAt: '2027-01-12T11:00:00Z', endedAt: '2027-01-12T12:00:00Z' });
  const { user } = await renderApp({ screen: 'ShiftEditor', params: { membershipId: WORKER_MEMBERSHIP_ID, shift } });
  await pressButton('End: 09:00');
  await pickTime('18:00');
  await saveShift(user, 'Forgot to end');

  expect(await screen.findByText("That end time hasn't come yet.")).toBeOnTheScreen();
});
