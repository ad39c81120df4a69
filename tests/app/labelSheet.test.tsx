import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { pressButton, pressControl } from '@tests/support/interactions';
import { launchInEvent } from '@tests/support/phone';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function openLabelSheet(items = ['Body A', 'Carbon tripod']) {
  const launchResult = await launchInEvent({ items });
  await pressButton('Print labels');
  await screen.findByRole('radio', { name: /Small/ });
  return launchResult;
}

async function printLabels(phone, buttonName = /^Print \d+ label/) {
  await pressButton(buttonName);
  await waitFor(() => expect(phone.printer.printDocument).toHaveBeenCalled());
  return phone.printer.printDocument.mock.lastCall[0];
}

beforeEach(() => getLocales.mockReturnValue([{ regionCode: 'GB' }]));

describe('Label sheet', () => {
  it('prints three selected items as one page of small labels with names and codes', async () => {
    const names = ['50mm f/1.8', 'Body A', 'Speedlight'];
    const { phone, items } = await openLabelSheet([...names, 'Tripod']);
    await pressButton(/^Items/);
    await pressControl('checkbox', /Tripod/);
    await pressButton('Done');
    await pressControl('radio', /Small/);

    const { html } = await printLabels(phone, 'Print 3 labels');

    const labelTexts = [...html.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
    expect(labelTexts).toEqual(names.flatMap((name) => [name, items[name].labelCode]));
    expect(html.match(/class="page"/g)).toHaveLength(1);
  });

  it('leaves retired items out of the initial selection', async () => {
    await openLabelSheet(['Body A', { name: 'Body B', isRetired: true }]);

    expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
  });

  it('returns from the item list to the preview on Back', async () => {
    await openLabelSheet();
    await pressButton(/^Items/);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Print 2 labels' })).toBeOnTheScreen();
  });

  it.each(['Print labels', 'Share PDF'])('disables "%s" without a selection', async (name) => {
    await openLabelSheet();
    await pressButton(/^Items/);

    await pressButton('Select none');
    await pressButton('Done');

    expect(screen.getByText('Choose at least one item to print.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('defaults to Letter paper in the United States', async () => {
    getLocales.mockReturnValue([{ regionCode: 'US' }]);
    const { phone } = await openLabelSheet();

    expect(await printLabels(phone)).toMatchObject({ paper: 'letter' });
  });

  it('shares a PDF named after the event while offline', async () => {
    const { phone } = await openLabelSheet();
    await phone.setOnline(false);

    await pressButton('Share PDF');

    await waitFor(() => expect(phone.printer.sharePdf).toHaveBeenCalled());
    expect(phone.printer.sharePdf.mock.lastCall[0].baseName).toBe('Spring-Coast-Workshop-labels');
  });

  it('remembers the size, paper, start cell and offset after a restart', async () => {
    const { phone } = await openLabelSheet();
    await pressControl('radio', /Large/);
    await pressButton(/^Paper/);
    await pressControl('radio', /Letter/);
    await pressButton('Start one label later');
    await pressButton(/^Printer alignment/);
    await pressButton('Move down');

    await phone.restartApp();
    await pressButton(/Spring Coast Workshop/);
    await pressButton('Print labels');

    expect(await screen.findByText('Letter · Avery 5395')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Start at label 2' })).toBeChecked();
    expect(screen.getByText('Adjusted')).toBeOnTheScreen();
  });

  it('previews a second page when the start cell leaves too little room', async () => {
    await openLabelSheet();

    await pressControl('radio', 'Start at label 24');

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('resets the start cell when the label size changes', async () => {
    await openLabelSheet();
    await pressControl('radio', 'Start at label 20');

    await pressControl('radio', /Large/);

    expect(screen.getByRole('radio', { name: 'Start at label 1' })).toBeChecked();
  });

  it('offers the next free cell after printing', async () => {
    const { phone } = await openLabelSheet();
    await printLabels(phone);

    await pressButton('Remember');

    expect(screen.getByRole('radio', { name: 'Start at label 3' })).toBeChecked();
  });

  it('shows progress while the PDF is rendered', async () => {
    const { phone } = await openLabelSheet();
    phone.printer.printDocument.mockReturnValue(new Promise(() => {}));

    await printLabels(phone);

    expect(screen.getByRole('button', { name: 'Print 2 labels' })).toBeBusy();
  });

  it('shows a printing failure inline', async () => {
    const { phone } = await openLabelSheet();
    phone.printer.printDocument.mockRejectedValue(new Error('PDF rendering failed'));

    await printLabels(phone);

    expect(await screen.findByText('Couldn’t make the labels.')).toBeOnTheScreen();
  });
});
