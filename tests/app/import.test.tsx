import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { updateEvent } from '@/services/eventService';
import { createErrorReply, createJsonReply } from '@dev/httpReplies';
import { buildAttendeePreview, buildItemPreview } from '@tests/support/importPreviews';
import { chooseMenuAction, pressButton, pressControl } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';
import { getServerRecords } from '@tests/support/serverRecords';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PEOPLE = [{ name: 'Ana Lima' }, { name: 'Bo Chen' }];

async function openImport(preview, eventOptions) {
  const { phone, event } = await launchInEvent(eventOptions);
  phone.replyToUpload.mockReturnValue(createJsonReply(preview));
  await chooseMenuAction(preview.kind === 'items' ? /Import gear/ : /Import people/);
  return { phone, event, getStoredRecords: () => getServerRecords({ phone, event }) };
}

async function chooseFile(byteCount = 100) {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.csv', name: 'a.csv', size: byteCount }],
  });
  await pressButton('Choose a file');
}

describe('importing a file', () => {
  it('adds nothing before it is confirmed', async () => {
    const { getStoredRecords } = await openImport(buildAttendeePreview(PEOPLE));

    await chooseFile();

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
    expect((await getStoredRecords()).attendees).toEqual([]);
  });

  it('adds the rows that are still ticked', async () => {
    const { getStoredRecords } = await openImport(buildAttendeePreview(PEOPLE));
    await chooseFile();

    await pressControl('checkbox', /Bo Chen/);
    await pressButton('Add 1 person');

    await waitFor(async () =>
      expect((await getStoredRecords()).attendees).toMatchObject([{ name: 'Ana Lima' }]),
    );
  });

  it('returns to the tab that lists the added rows', async () => {
    await openImport(buildAttendeePreview(PEOPLE));
    await chooseFile();

    await pressButton('Add 2 people');

    expect(await screen.findByRole('tab', { name: 'People', selected: true })).toBeOnTheScreen();
  });

  it('restores the label and retired state of exported gear', async () => {
    const item = { name: 'Z8', labelCode: '7KQ2M9XD' };
    const { getStoredRecords } = await openImport(buildItemPreview([{ ...item, isRetired: true }]));
    await chooseFile();

    await pressButton('Add 1 item');

    await waitFor(async () =>
      expect((await getStoredRecords()).items).toMatchObject([{ ...item, state: 'retired' }]),
    );
  });

  it('lists the rows that are already in the event', async () => {
    await openImport(buildAttendeePreview(PEOPLE), { attendees: ['Bo Chen'] });
    await chooseFile();

    await pressControl('radio', 'Already here · 1');

    expect(await screen.findByText('Already in this event')).toBeOnTheScreen();
  });

  it('gives the reason for a skipped row', async () => {
    const skipped = [{ rowNumber: 9, reason: 'too_long', field: 'contact', excerpt: 'Cy Ford' }];
    await openImport(buildAttendeePreview(PEOPLE, { skipped }));
    await chooseFile();

    await pressButton('See why');

    expect(await screen.findByText('Row 9 · Contact is over 120 characters')).toBeOnTheScreen();
  });

  it('reads the file again with a changed column', async () => {
    const { phone } = await openImport(buildAttendeePreview(PEOPLE));
    await chooseFile();

    await pressButton(/Full name/);
    await pressControl('checkbox', /Full name/);
    await pressControl('checkbox', /Nickname/);
    await pressButton('Done');

    expect(phone.replyToUpload.mock.lastCall[0].data.getAll('mapping')).toEqual(['{"name":[1]}']);
  });

  it('cannot be confirmed once another device has closed the event', async () => {
    const { phone, event } = await openImport(buildAttendeePreview(PEOPLE));
    await chooseFile();

    await updateEvent(phone.client, event.id, { status: 'closed' });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Add 2 people' })).toBeDisabled(),
    );
  });

  it('names the cause when the server refuses the file', async () => {
    const { phone } = await openImport(buildAttendeePreview([]));
    const fields = { file: 'unclosed_quote', rowNumber: '3' };
    phone.replyToUpload.mockReturnValue(createErrorReply({ code: 'unreadable_file', fields }));

    await chooseFile();

    expect(await screen.findByText(/Row 3 has a quotation mark/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    const { phone } = await openImport(buildAttendeePreview([]));

    await chooseFile(11_000_000);

    expect(await screen.findByText(/up to 10 MB/)).toBeOnTheScreen();
    expect(phone.replyToUpload).not.toHaveBeenCalled();
  });

  it('retries a failed upload without asking for the file again', async () => {
    const { phone } = await openImport(buildAttendeePreview(PEOPLE));
    phone.replyToUpload.mockReturnValueOnce({ status: 502, body: '' });
    await chooseFile();

    await pressButton('Retry');

    expect(await screen.findByText('Ana Lima')).toBeOnTheScreen();
  });

  it('explains that reading a file needs a connection', async () => {
    const { phone } = await openImport(buildAttendeePreview([]));

    await phone.setOnline(false);

    expect(await screen.findByText(/Reading a file needs a connection/)).toBeOnTheScreen();
  });
});

describe('exporting CSV', () => {
  it('shares the gear list while offline', async () => {
    const { phone } = await launchInEvent({ name: 'Night Sky', items: ['Wide'] });
    await phone.setOnline(false);

    await chooseMenuAction(/Export gear as CSV/);

    expect(phone.printer.shareTextFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^Night-Sky-gear-[\d-]+\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringContaining('"Wide"'),
    });
  });

  it('shows a failure to share the file', async () => {
    const { phone } = await launchInEvent({ items: ['Wide'] });
    phone.printer.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

    await chooseMenuAction(/Export gear as CSV/);

    expect(await screen.findByText('Couldn’t export the file')).toBeOnTheScreen();
  });
});
