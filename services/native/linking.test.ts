import { Linking } from 'react-native';

import { createNativeLinking } from './linking';

const INVITE_LINK = 'jornada://join/K7M2QX';

it('returns the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_LINK);

  expect(await createNativeLinking().getInitialUrl()).toBe(INVITE_LINK);
});

it('passes a link that opens the running app to the listener', () => {
  const listener = jest.fn();
  createNativeLinking().subscribe(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: INVITE_LINK });

  expect(listener).toHaveBeenCalledWith(INVITE_LINK);
});

it('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(createNativeLinking().openUrl('geo:1,2')).rejects.toThrow('No Activity found');
});
