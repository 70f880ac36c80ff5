import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

async function openSupport() {
  const app = await renderApp({ screen: 'Plan', plan: 'enterprise' });
  await pressButton(/Priority support/);
  return app;
}

async function sendMessage(user, subject, body) {
  await user.paste(screen.getByLabelText('Subject'), subject);
  await user.paste(screen.getByLabelText('Message'), body);
  await pressButton('Send message');
}

it('is not offered on Pro', async () => {
  await renderApp({ screen: 'Plan', plan: 'pro' });
  await screen.findByRole('link', { name: 'Terms' });

  expect(screen.queryByRole('button', { name: /Priority support/ })).not.toBeOnTheScreen();
});

it('sends the subject and message', async () => {
  const { api, user } = await openSupport();

  await sendMessage(user, 'Invoice', 'Please add our tax number.');

  expect(await screen.findByText(/Message sent/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/support-tickets')[0].body).toEqual({
    subject: 'Invoice',
    body: 'Please add our tax number.',
  });
});

it('requires a message', async () => {
  const { user } = await openSupport();

  await sendMessage(user, 'Invoice', ' ');

  expect(await screen.findByText('Tell us how we can help')).toBeOnTheScreen();
});

it('keeps the message when sending fails', async () => {
  const { api, user } = await openSupport();
  api.isReachable = false;

  await sendMessage(user, 'Invoice', 'Please add our tax number.');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please add our tax number.');
});
