import { addEvent, signInToNewAccount } from './seedSteps';
import {
  chooseMenuOption,
  closeSheet,
  openPath,
  pressButton,
  pressControl,
  typeLabel,
  waitForText,
} from './steps';
import type { SceneGroups } from './types';

// Each name has the maximum length of 80 characters.
const EVENT_NAME =
  'Outer Hebrides and St Kilda Seabird, Seascape and Night Sky Masterclass (Week 2)';
const ITEM_NAME =
  'Sigma 150–600mm f/5–6.3 DG OS HSM Sports with tripod collar and the rain cover 2';
const PERSON_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de la Cruz Jr.';
const UNBROKEN_NAME = 'W'.repeat(80);

const EVENT = {
  name: EVENT_NAME,
  startDate: '2026-12-28',
  endDate: '2027-01-12',
  attendees: [
    { name: PERSON_NAME, contact: 'maximiliana.featherstonehaugh@example.com, room 1204' },
    'محمد عبد الله',
    '山田 花子',
  ],
  items: [
    { name: ITEM_NAME, makeModel: ITEM_NAME, labelCode: 'P4WN8CZT', holder: PERSON_NAME },
    { name: UNBROKEN_NAME, labelCode: '7KQ2M9XD' },
    { name: 'Speedlight', category: 'flash', holder: 'محمد عبد الله' },
    { name: 'Speedlight', category: 'flash' },
  ],
};

export const LONG_NAME_SCENES: SceneGroups = {
  'long-names': [
    {
      name: 'events',
      steps: [signInToNewAccount(), addEvent(EVENT), openPath('/')],
      text: EVENT_NAME,
    },
    { name: 'gear', steps: [pressButton(/Outer Hebrides/)], text: ITEM_NAME },
    { name: 'item', steps: [pressButton(/Sigma/)], text: 'History' },
    { name: 'labels', steps: [pressButton('Back'), pressButton('Print labels')], text: 'Paper' },
    {
      name: 'people',
      steps: [pressButton('Back'), pressControl('tab', 'People')],
      text: '山田 花子',
    },
    { name: 'person', steps: [pressButton(/Maximiliana/)], text: 'Holding 1' },
    {
      name: 'activity',
      steps: [pressButton('Back'), pressControl('tab', 'Activity')],
      text: 'Out to',
    },
    { name: 'close', steps: [chooseMenuOption('Close event')], text: 'Close anyway' },
    { name: 'report', steps: [closeSheet, chooseMenuOption('Report')], text: 'Total time out' },
    {
      name: 'return-or-swap',
      steps: [
        pressButton('Back'),
        pressButton('Scan'),
        waitForText('Ready to scan'),
        typeLabel('P4WN8CZT'),
      ],
      text: 'Swap in one tap',
    },
    {
      name: 'check-out',
      steps: [closeSheet, typeLabel('7KQ2M9XD'), pressControl('radio', /Maximiliana/)],
      text: 'Check out to',
    },
  ],
};
