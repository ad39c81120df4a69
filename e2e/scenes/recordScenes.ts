import { signInToDemoAccount } from './seedSteps';
import { closeSheet, fillField, openEventPath, pressButton, pressControl } from './steps';
import type { SceneGroups } from './types';
import { chooseFile } from '../support/fileChooser';

const PASTED_NAMES = 'Saturday group:\nZoe Hart <zoe@example.com>\nSam Ito\nInês Araújo\nZoe Hart';

export const RECORD_SCENES: SceneGroups = {
  item: [
    {
      name: 'available',
      steps: [signInToDemoAccount(), openEventPath('gear'), pressButton(/24–105mm/)],
      text: 'History',
    },
    { name: 'check-out', steps: [pressButton('Check out')], text: 'Choose a person' },
    { name: 'retire', steps: [closeSheet, pressButton('Retire item')], text: 'until you restore' },
    { name: 'delete', steps: [closeSheet, pressButton('Delete item')], text: 'Past loans stay' },
    { name: 'editor', steps: [closeSheet, pressButton('Edit item')], text: 'Category' },
    {
      name: 'on-loan',
      steps: [pressButton('Close'), pressButton('Back'), pressButton(/50mm f/)],
      text: 'History',
    },
    { name: 'delete-blocked', steps: [pressButton('Delete item')], text: 'still has it' },
    {
      name: 'retired',
      steps: [
        closeSheet,
        pressButton('Back'),
        pressControl('radio', 'Retired'),
        pressButton(/Speedlight 2/),
      ],
      text: 'Restore item',
    },
    { name: 'new', steps: [pressButton('Back'), pressButton('Add item')], text: 'Category' },
    { name: 'new-duplicate-name', steps: [fillField('Name', 'Monopod')], text: 'You already have' },
    {
      name: 'new-copies',
      steps: [fillField('How many', '4')],
      text: 'each with its own label',
    },
    {
      name: 'new-photo',
      steps: [({ page }) => chooseFile(page, 'Add photo', 'assets/icon.png')],
      text: 'Replace',
    },
  ],
  'my-gear': [
    {
      name: 'list',
      steps: [signInToDemoAccount('Highlands Autumn Tour'), openEventPath('my-gear')],
      text: 'Still on loan to',
    },
    { name: 'source', steps: [pressButton(/All my events/)], text: 'Take gear from' },
    {
      name: 'earlier-gear-warning',
      steps: [openEventPath('item-editor'), fillField('Name', 'Monopod')],
      text: 'has a label from another event',
    },
  ],
  person: [
    {
      name: 'holding',
      steps: [signInToDemoAccount(), openEventPath('people'), pressButton(/Dana Reyes/)],
      text: 'Check in all',
    },
    { name: 'swap-all', steps: [pressButton('Swap all')], text: 'Mina Okafor' },
    {
      name: 'delete-blocked',
      steps: [closeSheet, pressButton('Delete attendee')],
      text: 'still holds',
    },
    {
      name: 'assign',
      steps: [closeSheet, pressButton('Assign items'), pressControl('checkbox', /100mm macro/)],
      text: 'Check out 1 item',
    },
    {
      name: 'nothing-on-loan',
      steps: [openEventPath('people'), pressButton(/Hannah Berg/)],
      text: 'Earlier',
    },
    { name: 'delete', steps: [pressButton('Delete attendee')], text: 'They leave this event' },
    {
      name: 'new',
      steps: [closeSheet, pressButton('Back'), pressButton('Add attendee')],
      text: 'Contact',
    },
    { name: 'paste-empty', steps: [pressButton(/Paste names/)], text: 'Paste your list' },
    { name: 'paste', steps: [fillField('Names', PASTED_NAMES)], text: 'Listed twice' },
  ],
};
