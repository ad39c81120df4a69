import { screen, waitFor } from '@testing-library/react-native';

import { deleteItem } from '@/services/itemService';
import { chooseMenuAction, pressButton } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';
import { seedHandover } from '@tests/support/seed';

const EVENT = {
  attendees: ['Dana', 'Lee'],
  items: [{ name: 'Wireless remote', holder: 'Lee' }, 'Carbon tripod'],
};

async function openReport() {
  await chooseMenuAction(/^Report/);
  await screen.findByRole('heading', { name: 'Report' });
}

async function exportPdf(phone) {
  await pressButton('Export PDF');
  await waitFor(() => expect(phone.printer.sharePdf).toHaveBeenCalled());
  return phone.printer.sharePdf.mock.lastCall[0];
}

async function launchWithTripodLoan(note) {
  const { phone, items, attendees } = await launchInEvent(EVENT);
  const tripod = items['Carbon tripod'];
  await seedHandover(phone.client, tripod, { to: attendees.Dana, hoursAgo: 5 });
  await seedHandover(phone.client, tripod, { from: attendees.Dana, hoursAgo: 3, note });
  return { phone, tripod };
}

describe('Report', () => {
  it('exports a PDF that lists an item still out at closing under Outstanding', async () => {
    const { phone } = await launchInEvent(EVENT);
    await chooseMenuAction('Close event');
    await pressButton('Close anyway');
    await openReport();

    const { html } = await exportPdf(phone);

    const [outstandingHtml] = html.match(/<h2>Outstanding.*?<\/section>/s);
    expect(outstandingHtml).toMatch(/Wireless remote.*Lee/s);
    expect(outstandingHtml).not.toContain('Carbon tripod');
  });

  it('exports offline with a lapsed subscription', async () => {
    const { phone } = await launchInEvent(EVENT, { billingState: 'expired' });
    await phone.setOnline(false);
    await openReport();

    expect((await exportPdf(phone)).html).toContain('Wireless remote');
  });

  it('opens an outstanding item, where it can be checked in', async () => {
    await launchInEvent(EVENT);
    await openReport();

    await pressButton(/Lee · since/);

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('says so when nothing is outstanding', async () => {
    await launchInEvent({ items: ['Carbon tripod'] });

    await openReport();

    expect(await screen.findByText(/Nothing is outstanding/)).toBeOnTheScreen();
  });

  it('shows check-in notes', async () => {
    await launchWithTripodLoan('Loose leg lock');

    await openReport();

    expect(await screen.findByText('Loose leg lock')).toBeOnTheScreen();
  });

  it('opens the history of a deleted item', async () => {
    const { phone, tripod } = await launchWithTripodLoan();
    await deleteItem(phone.client, tripod.eventId, tripod.id);
    await openReport();

    await pressButton(/Deleted/);

    expect(await screen.findByText('2 h')).toBeOnTheScreen();
  });

  it('opens what a person borrowed', async () => {
    await launchWithTripodLoan();
    await openReport();

    await pressButton(/All back/);

    expect(await screen.findByRole('heading', { name: 'Dana' })).toBeOnTheScreen();
    expect(screen.getByText('2 h')).toBeOnTheScreen();
  });

  it('shows the sixth item after Show all', async () => {
    await launchInEvent({ items: [1, 2, 3, 4, 5, 6].map((number) => `Battery ${number}`) });
    await openReport();
    expect(screen.queryByText('Battery 6')).not.toBeOnTheScreen();

    await pressButton('Show all 6');

    expect(await screen.findByText('Battery 6')).toBeOnTheScreen();
  });

  it('exports the loan history as CSV', async () => {
    const { phone } = await launchInEvent(EVENT);
    await openReport();

    await pressButton('Export CSV');
    await pressButton('Export loan history as CSV');

    expect(phone.printer.shareTextFile.mock.lastCall[0].text).toContain('Wireless remote');
  });

  it('shows progress while the PDF is rendered', async () => {
    const { phone } = await launchInEvent(EVENT);
    phone.printer.sharePdf.mockReturnValue(new Promise(() => {}));
    await openReport();

    await exportPdf(phone);

    expect(screen.getByRole('button', { name: 'Making the PDF…' })).toBeBusy();
  });

  it('shows an export failure inline', async () => {
    const { phone } = await launchInEvent(EVENT);
    phone.printer.sharePdf.mockRejectedValue(new Error('PDF rendering failed'));
    await openReport();

    await exportPdf(phone);

    expect(await screen.findByText('Couldn’t make the PDF.')).toBeOnTheScreen();
  });

  it('explains that an event without gear has no report', async () => {
    await launchInEvent({});

    await openReport();

    expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  });
});
