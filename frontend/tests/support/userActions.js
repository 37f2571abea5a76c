import { fireEvent, screen } from '@testing-library/react-native';
import { SEGMENT_ROLE } from '../../components/SegmentedTabs';

/** A response can replace or disable the control before `findByRole` resolves, and a press on it is then ignored. */
async function pressControl(role, name) {
  const options = { name, disabled: false };
  const control = await screen.findByRole(role, options);
  const isPressable = screen.queryAllByRole(role, options).includes(control);
  await (isPressable ? fireEvent.press(control) : pressControl(role, name));
}

export const pressButton = (name) => pressControl('button', name);
export const pressSegment = (name) => pressControl(SEGMENT_ROLE, name);
export const pressCheckbox = (name) => pressControl('checkbox', name);
export const pressOption = (name) => pressControl('radio', name);
export const pressSwitch = (name) => pressControl('switch', name);

/** React Navigation gives a tab bar item the role "button" on iOS and "tab" on Android. */
export const pressTab = (name) => pressControl(/^(button|tab)$/, name);

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitGuestForm({ nationalId, birthDate }) {
  await pressSegment('ID and birth date');
  await enterText('ID number', nationalId);
  await enterText('Date of birth', birthDate);
  await pressButton('Sign in');
}

export async function submitMemberForm({ username, password }) {
  await pressSegment('Member account');
  await enterText('Username', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}
