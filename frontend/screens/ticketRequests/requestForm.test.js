import { screen, waitFor } from '@testing-library/react-native';
import { findDraft, getDraftKey } from '../../stores/requestDraftStore';
import { insertOffice } from '../../tests/support/offices';
import { authorityClient, getRelativeDate, insertPerson, insertTicket } from '../../tests/support/records';
import { readAsyncStorage, renderApp, restartApp, setOnline, setServerFault } from '../../tests/support/renderApp';
import { fileObjection, listRequests } from '../../tests/support/ticketRequests';
import { enterText, pressButton, pressOption, submitMemberForm } from '../../tests/support/userActions';

const STATEMENT = 'A tree hid the sign.';
const DRIVER_ID = 'F131104093';

let member;
let ticket;
let path;

async function openForm(actionName, ticketFields) {
  member = await insertPerson();
  ticket = await insertTicket(member, ticketFields);
  path = `tickets/${ticket.ticketNo}`;
  const device = await renderApp({ member, path });
  await pressButton(actionName);
  return device;
}

async function fillObjection(ticketFields) {
  const device = await openForm(/^Object to this ticket/, ticketFields);
  await pressOption('Unclear sign');
  await enterText('What happened', STATEMENT);
  return device;
}

async function fillTransfer() {
  const device = await openForm(/^Someone else was driving/);
  await enterText("Driver's name", '林志明');
  await enterText("Driver's ID number", 'ｆ131-104-093');
  await enterText('Why they had the vehicle', 'I lent it to him.');
  return device;
}

const getObjectionDraft = () => findDraft(getDraftKey(ticket.ticketNo, 'objection'));

async function addPhoto() {
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

async function sendForm() {
  await pressButton('Review and send');
  await pressButton('Send to the office');
}

describe('an objection', () => {
  it('is filed with its reason, statement and photo', async () => {
    await fillObjection();
    await addPhoto();

    await sendForm();

    await screen.findByText('Request sent');
    const [request] = await listRequests();
    expect(request).toMatchObject({ type: 'objection', reason: 'unclear_sign', statement: STATEMENT });
    expect((await authorityClient.get(`/authority/attachments/${request.attachmentIds[0]}`)).status).toBe(200);
  });

  it('names what is missing', async () => {
    await openForm(/^Object to this ticket/);

    await pressButton('Review and send');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
    expect(screen.getByText('Write a few words for the office')).toBeOnTheScreen();
  });

  it('says in the review that the due date stays', async () => {
    await fillObjection();

    await pressButton('Review and send');

    expect(await screen.findByText("A request doesn't move the due date")).toBeOnTheScreen();
  });

  it('warns after the due date', async () => {
    await fillObjection({ dueDate: getRelativeDate(-1) });

    expect(screen.getByText('This may be too late')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    await setOnline(await fillObjection(), false);

    await pressButton('Review and send');

    expect(await screen.findByRole('button', { name: 'Connect to send' })).toBeDisabled();
  });

  it('keeps an edit that was made after an earlier version reached the office', async () => {
    await fillObjection();
    const { id } = await fileObjection(ticket, { id: getObjectionDraft().id, statement: 'An earlier version.' });

    await sendForm();

    expect(await screen.findByText(/^Your earlier version reached the office/)).toBeOnTheScreen();
    expect(getObjectionDraft().id).not.toBe(id);
  });

  it('is filed once when the reply is lost', async () => {
    await fillObjection();
    await setServerFault({ mode: 'drop', method: 'POST', path: '/ticket-requests' });
    await sendForm();
    await waitFor(async () => expect(await listRequests()).toHaveLength(1));

    await setServerFault({ mode: 'none' });

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect(await listRequests()).toHaveLength(1);
  });
});

it("files a transfer, and then shows the driver's ID number masked", async () => {
  await fillTransfer();

  await sendForm();

  expect(await screen.findByText('F13****093')).toBeOnTheScreen();
});

it('shows the monthly amount of the instalments that it files', async () => {
  await openForm(/^Ask to pay in instalments/, { amount: 1600 });
  await pressButton(/^Number of months/);
  await pressOption(/^3 months/);
  expect(await screen.findByRole('alert', { name: /^NT\$534 a month, then a final NT\$532/ })).toBeOnTheScreen();
  await pressOption('Financial hardship');
  await enterText('Your situation', 'I lost my job.');

  await sendForm();

  await screen.findByText('Request sent');
  expect(await listRequests()).toMatchObject([{ instalmentCount: 3, monthlyAmount: 534 }]);
});

describe('a photo', () => {
  it('cannot be added to five others', async () => {
    await fillObjection();

    await pressButton('Library');

    await screen.findByRole('button', { name: 'Remove photo 5' });
    await screen.findByRole('button', { name: 'Review and send' });
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it('shows its progress, and blocks the review, while it uploads', async () => {
    await fillObjection();
    await setServerFault({ mode: 'delay', path: '/attachments' });

    await addPhoto();

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photos not uploaded yet' })).toBeDisabled();
  });

  it('can be retried after a failed upload', async () => {
    await fillObjection();
    await setServerFault({ mode: 'fail', path: '/attachments' });
    await addPhoto();
    await screen.findByRole('button', { name: /^Photo 1 didn't upload/ });
    await setServerFault({ mode: 'none' });

    await pressButton(/^Photo 1 didn't upload/);

    expect(await screen.findByRole('button', { name: 'Review and send' })).toBeEnabled();
  });

  it('is uploaded again when the server no longer offers it', async () => {
    await fillObjection();
    await addPhoto();
    await screen.findByRole('button', { name: 'Review and send' });
    await fileObjection(await insertTicket(member), { attachmentIds: [getObjectionDraft().photos[0].attachmentId] });
    await sendForm();
    await screen.findByText(/^Your photos had expired/);

    await pressButton('Send to the office');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  it('leads to Settings when the camera is blocked', async () => {
    const { photoPicker } = await fillObjection();
    photoPicker.getPermission.mockResolvedValue('blocked');
    photoPicker.requestPermission.mockResolvedValue('blocked');
    await pressButton('Camera');

    await pressButton('Settings');

    await waitFor(() => expect(photoPicker.openAppSettings).toHaveBeenCalledTimes(1));
  });

  it('prompts again when Android only reports the camera as blocked', async () => {
    const { photoPicker } = await fillObjection();
    photoPicker.getPermission.mockResolvedValue('blocked');
    photoPicker.requestPermission.mockResolvedValueOnce('blocked');
    await pressButton('Camera');

    await pressButton('Settings');

    await waitFor(() => expect(photoPicker.pickFromCamera).toHaveBeenCalled());
    expect(photoPicker.openAppSettings).not.toHaveBeenCalled();
  });
});

describe('the draft', () => {
  it('survives a restart, and uploads the photo that had failed', async () => {
    const device = await fillObjection();
    await setServerFault({ mode: 'fail', path: '/attachments' });
    await addPhoto();
    await screen.findByRole('button', { name: /^Photo 1 didn't upload/ });
    await setServerFault({ mode: 'none' });

    await restartApp(device, { path });
    await pressButton(/Continue your draft/);
    await sendForm();

    await screen.findByText('Request sent');
    expect(await listRequests()).toMatchObject([{ statement: STATEMENT, attachmentIds: [expect.any(String)] }]);
  });

  it("survives a session timeout, with the driver's ID number", async () => {
    await fillTransfer();
    await setServerFault({ mode: 'refuse' });
    await sendForm();

    await submitMemberForm(member);

    expect(await screen.findByDisplayValue('I lent it to him.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(DRIVER_ID)).toBeOnTheScreen();
  });

  it("is stored without the driver's ID number", async () => {
    const device = await fillTransfer();

    await restartApp(device, { path });
    await pressButton(/Continue your draft/);

    expect(await screen.findByDisplayValue('林志明')).toBeOnTheScreen();
    expect(await readAsyncStorage()).not.toContain(DRIVER_ID);
  });

  it.each([
    [
      'it is sent',
      async () => {
        await sendForm();
        await screen.findByText('Request sent');
      },
    ],
    [
      'it is discarded',
      async () => {
        await pressButton('Discard');
        await pressButton('Yes, discard it');
      },
    ],
    [
      'the member signs out',
      async (device) => {
        await restartApp(device, { path: 'settings' });
        await pressButton('Sign out');
        await pressButton('Yes, sign out');
      },
    ],
  ])('is erased when %s', async (_case, finishDraft) => {
    const device = await fillTransfer();
    await addPhoto();

    await finishDraft(device);

    await waitFor(async () => expect(await readAsyncStorage()).not.toContain('I lent it'));
    expect(device.photoStorage.countPhotos()).toBe(0);
  });
});

describe('a guest', () => {
  let office;

  beforeEach(async () => {
    member = await insertPerson();
    office = await insertOffice();
    const { ticketNo } = await insertTicket(member, { officeId: office.id });
    await renderApp({ guest: member, path: `tickets/${ticketNo}` });
    await pressButton(/^Object to this ticket/);
  });

  it('reaches the form by signing in as a member', async () => {
    await pressButton('Sign in as a member');

    await submitMemberForm(member);

    expect(await screen.findByLabelText('What happened')).toBeOnTheScreen();
  });

  it("is offered the office's phone number", async () => {
    await pressButton(new RegExp(office.nameEn));

    expect(await screen.findByText(office.phone)).toBeOnTheScreen();
  });
});
