import { addEvent, signInToDemoAccount, signInToNewAccount, SMALL_WORKSHOP } from './seedSteps';
import {
  closeSheet,
  fillField,
  hideLabel,
  openEventPath,
  pressButton,
  pressControl,
  showLabel,
  typeLabel,
  waitForText,
} from './steps';
import type { SceneGroups, Step } from './types';

const denyCamera: Step = async ({ page }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
};

export const SCANNER_SCENES: SceneGroups = {
  scanner: [
    { name: 'ready', steps: [signInToDemoAccount(), openEventPath('scan')], text: 'Ready to scan' },
    {
      name: 'check-out',
      steps: [showLabel('H6RB3VJE'), pressControl('radio', /Dana/)],
      text: 'Check out to Dana',
    },
    { name: 'new-person', steps: [hideLabel, pressButton('Add a person')], text: 'Add and check' },
    { name: 'return-or-swap', steps: [closeSheet, typeLabel('7KQ2M9XD')], text: 'Swap in one tap' },
    { name: 'note', steps: [pressButton('Add a note')], text: 'Retire this item' },
    { name: 'unknown-code', steps: [closeSheet, typeLabel('ZZ7K4WQ2')], text: 'Register item' },
    {
      name: 'code-invalid',
      steps: [
        closeSheet,
        pressButton('Type a code'),
        fillField('Label code', '7KQ0'),
        pressButton('Find item'),
      ],
      text: 'A code has 8',
    },
    { name: 'camera-denied', steps: [denyCamera, openEventPath('scan')], text: 'access is off' },
  ],
  'quick-scan': [
    {
      name: 'other-event',
      steps: [
        signInToNewAccount(),
        addEvent({
          name: 'City Lights Night Walk',
          attendees: ['Mei Lin'],
          items: [{ name: 'Fisheye 8mm', labelCode: 'F3HJ8AWQ', holder: 'Mei Lin' }],
        }),
        addEvent(SMALL_WORKSHOP),
        openEventPath('scan'),
        waitForText('Ready to scan'),
        showLabel('F3HJ8AWQ'),
      ],
      text: 'Add to this event',
    },
    {
      name: 'borrower',
      steps: [hideLabel, closeSheet, pressControl('radio', 'Quick lend')],
      text: 'Who is borrowing?',
    },
    { name: 'lend', steps: [pressButton(/Dana/), typeLabel('7KQ2M9XD')], text: 'checked out' },
    { name: 'confirm-swap', steps: [typeLabel('P4WN8CZT')], text: 'Lee Park has this' },
    {
      name: 'check-in',
      steps: [closeSheet, pressControl('radio', 'Quick check-in'), typeLabel('X2LF7GUA')],
      text: '2 still out',
    },
  ],
  'gear-check': [
    {
      name: 'started',
      steps: [
        signInToNewAccount(),
        addEvent(SMALL_WORKSHOP),
        openEventPath('gear-check'),
        pressControl('checkbox', /50mm/),
      ],
      text: '3 of 4',
    },
    { name: 'restart', steps: [pressButton('Start again')], text: 'Every tick is cleared' },
    {
      name: 'complete',
      steps: [closeSheet, pressControl('checkbox', /Body A/)],
      text: 'All accounted for',
    },
  ],
};
