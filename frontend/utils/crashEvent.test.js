import { scrubCrashEvent } from './crashEvent';

const createEvent = (value) => ({ event_id: '1', exception: { values: [{ type: 'Error', value }] } });

it.each(['A123456789', 'a800000014', 'Bearer abc', 'x'.repeat(43), '1989-07-02', '?lat=25.03&lng=121.56'])(
  'redacts "%s" from the error message',
  (sensitiveText) => {
    expect(scrubCrashEvent(createEvent(`Failed for ${sensitiveText}`))).toEqual(createEvent('Failed for [redacted]'));
  },
);

it('removes the user, the request and the breadcrumbs', () => {
  const event = { ...createEvent('Failed'), user: { id: 'u1' }, request: { url: '/tickets' }, breadcrumbs: [{}] };

  expect(scrubCrashEvent(event)).toEqual(createEvent('Failed'));
});

it('drops an event that is not an error', () => {
  expect(scrubCrashEvent({ message: 'Signed in' })).toBeNull();
});
