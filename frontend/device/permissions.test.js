import { Linking } from 'react-native';
import { createPermissionMethods, requestAccess } from './permissions';

const UNDECIDED = { status: 'undetermined', canAskAgain: true };
const BLOCKED = { status: 'denied', canAskAgain: false };
const GRANTED = { status: 'granted', granted: true };

const createAdapter = (responseBefore, responseAfter) =>
  createPermissionMethods(
    async () => responseBefore,
    async () => responseAfter,
  );

it("opens the phone's settings if the permission stays blocked", async () => {
  await requestAccess(createAdapter(BLOCKED, BLOCKED));

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('prompts again after Android reported a dismissed prompt as blocked', async () => {
  expect(await requestAccess(createAdapter(BLOCKED, GRANTED))).toBe('granted');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it('stays in the app when the user has just refused', async () => {
  expect(await requestAccess(createAdapter(UNDECIDED, BLOCKED))).toBe('blocked');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});
