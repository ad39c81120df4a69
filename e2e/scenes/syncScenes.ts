import {
  addEvent,
  addLateHandover,
  closeEventOnServer,
  signInToDemoAccount,
  signInToNewAccount,
  SMALL_WORKSHOP,
} from './seedSteps';
import {
  interceptEventRequests,
  openEventPath,
  openPath,
  pressButton,
  pressControl,
  setOffline,
} from './steps';
import type { SceneGroups } from './types';

export const SYNC_SCENES: SceneGroups = {
  loading: [
    {
      name: 'event',
      steps: [signInToDemoAccount(), interceptEventRequests(() => {}), openEventPath('gear')],
      text: /^Event$/,
    },
    { name: 'events', steps: [openPath('/')], text: /^Events$/ },
    {
      name: 'event-error',
      steps: [interceptEventRequests((route) => route.abort()), openEventPath('gear')],
      text: 'Couldn’t load this',
    },
    { name: 'events-error', steps: [pressButton('Back')], text: 'Couldn’t load this' },
    {
      name: 'not-found',
      steps: [interceptEventRequests((route) => route.continue()), openEventPath('items/unknown')],
      text: 'Not found',
    },
  ],
  sync: [
    {
      name: 'conflict',
      steps: [
        signInToNewAccount(),
        addEvent(SMALL_WORKSHOP),
        addLateHandover('70–200mm f/2.8', 'Sam Ito'),
        openEventPath('gear'),
      ],
      text: 'Two devices disagree',
    },
    {
      name: 'conflict-prompt',
      steps: [pressButton('Resolve')],
      text: 'Recommended',
    },
    {
      name: 'item-pending',
      steps: [
        setOffline(true),
        pressButton(/Lee Park/),
        pressButton(/Carbon tripod/),
        pressButton('Check in'),
      ],
      text: '2 changes are saved',
    },
    { name: 'gear-pending', steps: [pressButton('Back')], text: 'Pending sync' },
    { name: 'activity-pending', steps: [pressControl('tab', 'Activity')], text: 'In from Dana' },
    { name: 'status-offline', steps: [pressButton('Details')], text: 'Waiting to sync' },
    { name: 'discard', steps: [pressButton(/^Discard: Carbon/)], text: 'Discard this change?' },
    {
      name: 'status-refused',
      steps: [pressButton('Cancel'), closeEventOnServer, setOffline(false)],
      text: 'Reopen and resend',
    },
    {
      name: 'gear-refused',
      steps: [pressButton('Back'), pressControl('tab', 'Gear')],
      text: '2 changes weren’t saved',
    },
    { name: 'events-refused', steps: [pressButton('Back')], text: 'Some changes weren’t saved' },
    {
      name: 'sign-out-unsent',
      steps: [pressButton('Settings'), pressButton('Sign out')],
      text: 'Sign out anyway',
    },
    {
      name: 'status-saved',
      steps: [pressButton('Review'), pressButton('Reopen and resend')],
      text: 'All changes saved',
    },
  ],
};
