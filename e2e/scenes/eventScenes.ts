import { addEvent, signInToDemoAccount, signInToNewAccount } from './seedSteps';
import {
  chooseMenuOption,
  closeSheet,
  fillField,
  openEventPath,
  openPath,
  pressButton,
  pressControl,
} from './steps';
import type { SceneGroups } from './types';

export const EVENT_SCENES: SceneGroups = {
  'first-use': [
    { name: 'events', steps: [signInToNewAccount(), openPath('/')], text: 'Create your first' },
    {
      name: 'event-editor-invalid',
      steps: [pressButton('New event'), pressButton('Save')],
      text: 'Enter a name',
    },
    {
      name: 'discard',
      steps: [fillField('Name', 'Lakes Dawn Tour'), pressButton('Close')],
      text: 'Discard your changes?',
    },
    {
      name: 'gear',
      steps: [pressButton('Keep editing'), pressButton('Save'), pressButton(/Lakes Dawn/)],
      text: 'Add your gear',
    },
    { name: 'people', steps: [pressControl('tab', 'People')], text: 'Who’s coming?' },
    { name: 'activity', steps: [pressControl('tab', 'Activity')], text: 'No activity yet' },
    { name: 'my-gear', steps: [chooseMenuOption('Add from my gear')], text: 'No earlier gear' },
    {
      name: 'report',
      steps: [pressButton('Close'), chooseMenuOption('Report')],
      text: 'Nothing to report',
    },
    {
      name: 'gear-check',
      steps: [pressButton('Back'), chooseMenuOption('Gear check')],
      text: 'No gear to check',
    },
    { name: 'labels', steps: [addEvent({}), openEventPath('labels')], text: 'No gear to label' },
  ],
  event: [
    { name: 'events', steps: [signInToDemoAccount(), openPath('/')], text: 'All changes saved' },
    { name: 'gear', steps: [pressButton(/Spring Coast/)], text: '50mm f/1.8' },
    { name: 'menu', steps: [pressButton('Event menu')], text: 'Delete event' },
    { name: 'close', steps: [pressButton('Close event')], text: 'Close anyway' },
    { name: 'delete', steps: [closeSheet, chooseMenuOption('Delete event')], text: 'to confirm' },
    { name: 'editor', steps: [closeSheet, chooseMenuOption('Edit event')], text: 'Start date' },
    {
      name: 'people',
      steps: [pressButton('Close'), pressControl('tab', 'People')],
      text: 'Add attendee',
    },
    { name: 'people-no-match', steps: [fillField('Search people', 'Zed')], text: 'No matching' },
    { name: 'activity', steps: [pressControl('tab', 'Activity')], text: 'Out to' },
    {
      name: 'gear-no-match',
      steps: [pressControl('tab', 'Gear'), fillField(/^Search name/, 'drone')],
      text: 'No matching items',
    },
    {
      name: 'gear-selection',
      steps: [pressButton('Show all gear'), pressControl('radio', 'On loan')],
      text: '50mm f/1.8',
      desktopStep: pressControl('checkbox', 'Select all'),
    },
  ],
  closed: [
    {
      name: 'gear',
      steps: [signInToDemoAccount('City Lights Night Walk'), openEventPath('gear')],
      text: '50mm f/1.8',
    },
    { name: 'gear-empty-filter', steps: [pressControl('radio', 'Retired')], text: 'No retired' },
    {
      name: 'person',
      steps: [pressControl('tab', 'People'), pressButton(/Jonas/)],
      text: 'Holding 1',
    },
    { name: 'report', steps: [pressButton('Back'), pressButton('Report')], text: 'By item' },
    { name: 'item-editor', steps: [openEventPath('item-editor')], text: 'This event is closed' },
    { name: 'scanner', steps: [openEventPath('scan')], text: 'Reopen it to scan' },
  ],
};
