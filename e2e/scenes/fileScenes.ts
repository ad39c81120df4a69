import { signInToDemoAccount } from './seedSteps';
import {
  closeSheet,
  openEventPath,
  pressButton,
  pressControl,
  scrollList,
  uploadCsv,
} from './steps';
import type { SceneGroups } from './types';

const GEAR_CSV_LINES = [
  'Item,Type,Model,Serial,Quantity',
  '85mm f/2,Lens,Canon RF Macro,0042871,1',
  'Reflector,Other,Lastolite 75 cm,,3',
  'Body A,Body,Canon EOS R6 II,083021004417,1',
  ',Flash,,22D00533,1',
];
const GUEST_CSV_LINES = [
  'Name,Email,Room',
  'Inês Araújo,ines@example.com,12',
  'Zoe Hart,zoe@example.com,14',
];

export const FILE_SCENES: SceneGroups = {
  labels: [
    { name: 'small', steps: [signInToDemoAccount(), openEventPath('labels')], text: 'Print 23' },
    { name: 'large', steps: [pressControl('radio', /Large/)], text: 'Page 1 of 3' },
    {
      name: 'paper',
      steps: [pressButton(/^Paper/)],
      text: 'Letter',
    },
    {
      name: 'alignment',
      steps: [closeSheet, pressButton(/^Printer alignment/)],
      text: 'Across',
    },
    { name: 'items', steps: [closeSheet, pressButton(/^Items/)], text: 'Choose items' },
  ],
  report: [
    {
      name: 'overview',
      steps: [signInToDemoAccount(), openEventPath('report')],
      text: 'Total time out',
    },
    { name: 'export-csv', steps: [pressButton('Export CSV')], text: 'Export gear as CSV' },
    {
      name: 'history',
      steps: [closeSheet, scrollList(/50mm/, 200), pressButton(/70–200mm.*loans? ·/)],
      text: 'Sam Ito',
    },
  ],
  import: [
    {
      name: 'gear',
      steps: [signInToDemoAccount(), openEventPath('import/items')],
      text: 'Bring in your gear',
    },
    {
      name: 'unreadable',
      steps: [uploadCsv('Insurance list.csv', ['Item', '"85mm'])],
      text: 'never closed',
    },
    {
      name: 'gear-preview',
      steps: [uploadCsv('Insurance list.csv', GEAR_CSV_LINES)],
      text: 'Already here',
    },
    { name: 'gear-skipped', steps: [pressControl('radio', /Skipped/)], text: 'No name' },
    {
      name: 'people-preview',
      steps: [openEventPath('import/attendees'), uploadCsv('Bookings.csv', GUEST_CSV_LINES)],
      text: 'Add 2 people',
    },
    {
      name: 'column',
      steps: [pressButton(/Contact/)],
      text: 'Tick the column',
    },
  ],
};
