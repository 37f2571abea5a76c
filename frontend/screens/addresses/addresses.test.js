import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { insertMember, requestAsMember } from '../../tests/support/members';
import { renderApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { enterText, pressButton, pressOption } from '../../tests/support/userActions';

const RESIDENCE_ADDRESS = { postcode: '106', city: '臺北市', district: '大安區', street: '復興南路一段 1 號' };
const WORK_ADDRESS = { postcode: '220', city: '新北市', district: '板橋區', street: '縣民大道二段 7 號' };
const STREET_LABEL = 'Residence, Street and number';
const POSTCODE_LABEL = 'Residence, Postcode';

const goBack = () => act(() => navigationRef.goBack());

async function openAddresses(storedAddresses) {
  const device = await renderApp({ member: await insertMember() });
  if (storedAddresses) {
    await act(() => requestAsMember('/profile/addresses', { method: 'put', data: storedAddresses }));
  }
  await pressButton(/^Address/);
  await screen.findByLabelText(STREET_LABEL);
  return device;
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

it('accepts a full-width postcode with a hyphen', async () => {
  await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });

  await enterText(POSTCODE_LABEL, '１０６－４０９');

  expect((await saveAddresses()).residenceAddress.postcode).toBe('106409');
});

it.each([
  [POSTCODE_LABEL, '220', 'The first three digits do not match the district.'],
  [STREET_LABEL, ' ', 'Enter the street and number.'],
  [STREET_LABEL, '復興南路', 'Add the house number.'],
  ['Workplace, Street and number', '縣民大道 7 號', 'Choose a city and a district.'],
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
    const device = await openAddresses({ residenceAddress: RESIDENCE_ADDRESS });
    await enterText(STREET_LABEL, '和平東路 2 號');
    return device;
  }

  it('keeps the text when the save fails', async () => {
    await editStreet();
    await setServerFault({ mode: 'fail' });

    await pressButton('Save addresses');

    expect(await screen.findByRole('alert', { name: /try again/i })).toBeOnTheScreen();
    expect(screen.getByLabelText(STREET_LABEL)).toHaveDisplayValue('和平東路 2 號');
  });

  it('disables saving offline', async () => {
    await setOnline(await editStreet(), false);

    expect(screen.getByRole('button', { name: 'Go online to save' })).toBeDisabled();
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

  it('leaves without a question after saving', async () => {
    await editStreet();
    await saveAddresses();

    await goBack();

    expect(await screen.findByRole('button', { name: 'Messages' })).toBeOnTheScreen();
  });
});
