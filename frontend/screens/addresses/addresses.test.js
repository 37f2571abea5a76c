import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { useAddressDraftStore } from '../../stores/addressDraftStore';
import { expireSession } from '../../stores/sessionStore';
import { requestAsMember } from '../../tests/support/members';
import { insertPerson } from '../../tests/support/records';
import { renderApp, restartApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton, pressOption, submitMemberForm } from '../../tests/support/userActions';

const RESIDENCE_ADDRESS = { postcode: '106', city: '臺北市', district: '大安區', street: '復興南路一段 1 號' };
const WORK_ADDRESS = { postcode: '220', city: '新北市', district: '板橋區', street: '縣民大道二段 7 號' };
const STREET_LABEL = 'Residence, Street and number';
const POSTCODE_LABEL = 'Residence, Postcode';

const goBack = () => act(() => navigationRef.goBack());

async function openAddresses(storedAddresses) {
  const member = await insertPerson();
  const device = await renderApp({ member });
  if (storedAddresses) {
    await act(() => requestAsMember('/profile/addresses', { method: 'put', data: storedAddresses }));
  }
  await pressButton(/^Address/);
  await screen.findByLabelText(STREET_LABEL);
  return { device, member };
}

/** Returns the profile that the server then has. */
async function saveAddresses() {
  await pressButton('Save addresses');
  await screen.findByText('Addresses saved');
  return requestAsMember('/profile');
}

it('saves a residence with the postcode of the chosen district', async () => {
  await openAddresses();

  await pressButton(/^City/);
  await pressOption('Taipei City');
  await pressOption(/^Da'an/);
  await enterText(STREET_LABEL, '復興南路一段 1 號');

  expect((await saveAddresses()).residenceAddress).toEqual(RESIDENCE_ADDRESS);
});

it('returns from the districts to the cities on Android back', async () => {
  await openAddresses();
  await pressButton(/^City/);
  await pressOption('Taipei City');

  await fireEvent(screen.getByRole('radio', { name: /^Da'an/ }), 'requestClose');

  expect(screen.getByRole('radio', { name: 'Tainan City' })).toBeOnTheScreen();
});

it('takes the city, district and postcode from a pasted address', async () => {
  await openAddresses();

  await enterText(STREET_LABEL, '高雄市苓雅區四維三路2號');

  expect(screen.getByRole('button', { name: 'District, Lingya Dist.' })).toBeOnTheScreen();
  expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('四維三路2號');
  expect(screen.getByLabelText(POSTCODE_LABEL)).toHaveDisplayValue('802');
});

it('saves a full address that replaces the street under its own district', async () => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });

  await enterText(STREET_LABEL, '板橋區縣民大道二段 7 號');

  expect((await saveAddresses()).residenceAddress).toEqual(WORK_ADDRESS);
});

describe("with another district's postcode", () => {
  it('asks before it saves', async () => {
    await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
    await enterText(POSTCODE_LABEL, '110020');

    await pressButton('Save addresses');
    await pressButton('Yes, save it');

    await screen.findByText('Addresses saved');
    expect((await requestAsMember('/profile')).residenceAddress.postcode).toBe('110020');
  });

  it('does not ask again once it is saved', async () => {
    await openAddresses({ residenceAddress: { ...RESIDENCE_ADDRESS, postcode: '110020' } });

    await enterText(STREET_LABEL, '和平東路 2 號');

    expect((await saveAddresses()).residenceAddress.street).toBe('和平東路 2 號');
  });
});

describe('during a slow save', () => {
  beforeEach(async () => {
    await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
    await enterText(STREET_LABEL, '和平東路 2 號');
    await setServerFault({ mode: 'delay', delayMs: 2000, method: 'PATCH' });
    await pressButton('Save addresses');
  });

  it('keeps text that is typed, as unsaved', async () => {
    await enterText(STREET_LABEL, '和平東路 2 號 5 樓');

    await screen.findByText('Saved, but not what you typed afterwards');
    expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('和平東路 2 號 5 樓');
    expect(await screen.findByRole('button', { name: 'Save addresses', disabled: false })).toBeOnTheScreen();
  });

  it('leaves without a question, and then reports the result', async () => {
    await goBack();

    expect(screen.queryByLabelText(STREET_LABEL)).toBeNull();
    expect(await screen.findByText('Addresses saved')).toBeOnTheScreen();
    expect(useAddressDraftStore.getState().draft).toEqual({});
  });
});

it('accepts a full-width postcode with a hyphen', async () => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });

  await enterText(POSTCODE_LABEL, '１０６－４０９');

  expect((await saveAddresses()).residenceAddress.postcode).toBe('106409');
});

it.each([
  [POSTCODE_LABEL, '999', 'No postcode starts with these digits'],
  [STREET_LABEL, '新竹市自由路10號', /in another city or district/],
  [STREET_LABEL, ' ', 'Enter the street and number'],
  [STREET_LABEL, '復興南路', 'Add the house number'],
  ['Workplace, Street and number', '縣民大道 7 號', 'Choose a city and a district'],
])('rejects "%s" set to "%s"', async (label, text, expectedError) => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
  await pressButton('Add a workplace');
  await enterText(label, text);

  await pressButton('Save addresses');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('saves with the workplace fields open but empty', async () => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
  await pressButton('Add a workplace');

  await enterText(STREET_LABEL, '和平東路 2 號');

  expect(await saveAddresses()).not.toHaveProperty('workAddress');
});

it('removes the workplace', async () => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS, workAddress: WORK_ADDRESS });

  await pressButton('Remove');

  expect(await saveAddresses()).not.toHaveProperty('workAddress');
});

describe('with an unsaved street', () => {
  async function editStreet() {
    const { device, member } = await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
    await enterText(STREET_LABEL, '和平東路 2 號');
    return { device, member };
  }

  it('keeps the text when the save fails', async () => {
    await editStreet();
    await setServerFault({ mode: 'fail' });

    await pressButton('Save addresses');

    expect(await screen.findByRole('alert', { name: /try again/i })).toBeOnTheScreen();
    expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('和平東路 2 號');
  });

  it('disables saving offline', async () => {
    const { device } = await editStreet();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Connect to save' })).toBeDisabled();
  });

  it('stays when the user goes back and chooses to keep editing', async () => {
    await editStreet();

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('和平東路 2 號');
  });

  it('leaves when the user goes back and discards', async () => {
    await editStreet();

    await goBack();
    await pressButton('Discard changes');

    expect(screen.queryByLabelText(STREET_LABEL)).not.toBeOnTheScreen();
  });

  it('returns to the form to ask when a screen above it opens a tab', async () => {
    await editStreet();
    await act(() => openScreen('Messages'));

    await act(() => openScreen('Tickets'));

    expect(navigationRef.getCurrentRoute().name).toBe('Addresses');
    await pressButton('Discard changes');
    expect(await screen.findByText('No outstanding tickets')).toBeOnTheScreen();
  });

  it('saves the text after a session timeout and a new sign-in', async () => {
    const { member } = await editStreet();

    await act(expireSession);
    await submitMemberForm(member);

    expect((await saveAddresses()).residenceAddress.street).toBe('和平東路 2 號');
  });

  it('does not show the text to another member', async () => {
    await editStreet();

    await act(expireSession);
    await submitMemberForm(await insertPerson());
    await pressButton('Addresses');

    expect(await screen.findByLabelText(STREET_LABEL)).toHaveDisplayValue('');
  });

  it('shows the text as unsaved after a restart', async () => {
    const { device } = await editStreet();

    await restartApp(device, { path: 'addresses' });

    expect(await screen.findByText("Your draft isn't saved yet.")).toBeOnTheScreen();
    expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('和平東路 2 號');
  });

  it('keeps a workplace that was saved elsewhere in the meantime', async () => {
    const { member } = await editStreet();
    const data = { residenceAddress: RESIDENCE_ADDRESS, workAddress: WORK_ADDRESS };
    await requestAsMember('/profile/addresses', { method: 'put', data });

    await act(expireSession);
    await submitMemberForm(member);
    await screen.findByDisplayValue(WORK_ADDRESS.street);

    expect(await saveAddresses()).toMatchObject({
      residenceAddress: { street: '和平東路 2 號' },
      workAddress: WORK_ADDRESS,
    });
  });

  it('keeps a workplace that another phone saved, which this one has not seen', async () => {
    await editStreet();
    await requestAsMember('/profile/addresses', { method: 'patch', data: { workAddress: WORK_ADDRESS } });

    expect((await saveAddresses()).workAddress).toEqual(WORK_ADDRESS);
  });

  it('does not restore discarded text', async () => {
    await editStreet();
    await goBack();
    await pressButton('Discard changes');

    await pressButton(/^Address/);

    expect(await screen.findByLabelText(STREET_LABEL)).toHaveDisplayValue(RESIDENCE_ADDRESS.street);
  });

  it('keeps no draft after saving', async () => {
    await editStreet();

    await saveAddresses();

    expect(useAddressDraftStore.getState().draft).toEqual({});
  });

  it('leaves without a question after saving', async () => {
    await editStreet();
    await saveAddresses();

    await goBack();

    expect(await screen.findByRole('button', { name: 'Messages' })).toBeOnTheScreen();
  });
});
