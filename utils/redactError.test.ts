import { redactError } from './redactError';

it.each([
  ['No user ana.torres+1@example.com', 'No user [email]'],
  ['GET /me?to=ana%40example.com failed', 'GET /me?to=[email] failed'],
  ['Invalid token eyJhbGciOi.eyJzdWIiOi.c2lnbmF0dXJl', 'Invalid token [token]'],
  ['Header Bearer abc123 rejected', 'Header Bearer [token] rejected'],
  ['Bad point {"lat":-34.90331,"lon":-56.18816}', 'Bad point {"lat":[coordinate],"lon":[coordinate]}'],
  ['Status 503 after 1.5 s', 'Status 503 after 1.5 s'],
])('redacts %j as %j', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

it('redacts the message inside the stack and keeps the frames', () => {
  const error = new TypeError('No user ana@example.com');
  error.stack = 'TypeError: No user ana@example.com\n    at signIn (index.bundle:1:2345)';

  expect(redactError(error).stack).toBe('TypeError: No user [email]\n    at signIn (index.bundle:1:2345)');
});

it('drops the content of a thrown value that is not an Error', () => {
  expect(redactError({ lat: -34.9, lon: -56.1 }).message).toBe('A value of type object was thrown');
});
