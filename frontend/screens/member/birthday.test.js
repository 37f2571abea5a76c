import { act, screen } from '@testing-library/react-native';
import { expireSession } from '../../stores/sessionStore';
import { insertPerson } from '../../tests/support/records';
import { readAsyncStorage, renderApp, restartApp, setDeviceTime } from '../../tests/support/renderApp';
import { pressButton, pressTab, submitMemberForm } from '../../tests/support/userActions';

it('greets a second member with the same birthday on the same phone', async () => {
  const member = await insertPerson({ birthDate: '1989-07-02' });
  const secondMember = await insertPerson({ name: '陳怡婷', birthDate: '1989-07-02' });
  setDeviceTime('2025-07-02T12:00:00+08:00');
  const device = await renderApp({ member, path: 'member' });
  await pressButton('Thank you');

  await restartApp(device, { path: 'sign-in' });
  await submitMemberForm(secondMember);
  await pressTab('Me');

  expect(await screen.findByRole('heading', { name: 'Happy birthday, 怡婷' })).toBeOnTheScreen();
});

it('does not greet another member who signs in after a session timeout', async () => {
  const member = await insertPerson({ birthDate: '1989-07-02' });
  const otherMember = await insertPerson({ birthDate: '1990-01-15' });
  setDeviceTime('2025-07-02T12:00:00+08:00');
  await renderApp({ member, path: 'member' });
  await screen.findByRole('button', { name: 'Thank you' });

  await act(expireSession);
  await submitMemberForm(otherMember);
  await pressTab('Me');

  expect(await screen.findByRole('heading', { name: 'To do' })).toBeOnTheScreen();
  expect(screen.queryByText(/Happy birthday/)).not.toBeOnTheScreen();
});

describe('after a sign-out on the birthday', () => {
  async function signOutAfterGreeting() {
    const member = await insertPerson({ birthDate: '1989-07-02' });
    setDeviceTime('2025-07-02T12:00:00+08:00');
    await renderApp({ member, path: 'member' });
    for (const label of ['Thank you', 'Settings', 'Sign out', 'Yes, sign out']) {
      await pressButton(label);
    }
    await screen.findByText('Signed out');
    return member;
  }

  it('nothing stored names the member or the day', async () => {
    const { userRef } = await signOutAfterGreeting();

    expect(await readAsyncStorage()).not.toMatch(new RegExp(`${userRef}|07-02`));
  });

  it('signing in again does not repeat the greeting', async () => {
    const member = await signOutAfterGreeting();

    await pressButton('Sign in to check');
    await submitMemberForm(member);
    await pressTab('Me');

    await screen.findByText('Happy birthday, 怡君');
    expect(screen.queryByRole('button', { name: 'Thank you' })).not.toBeOnTheScreen();
  });
});
