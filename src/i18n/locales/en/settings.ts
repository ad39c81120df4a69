export const settings = {
  title: 'Settings',
  account: {
    title: 'Account',
    withoutEmail: 'Apple account',
    authMethod: { apple: 'Signed in with Apple', password: 'Signed in with email' },
  },
  subscription: {
    title: 'Subscription',
    plan: { annual: 'Annual plan', monthly: 'Monthly plan' },
    withoutPlan: 'No subscription',
    withoutPlanDetail: 'Subscribe to check gear out and in',
    status: { active: 'Active', grace: 'Unconfirmed', lapsed: 'Expired' },
    detail: {
      active: 'Paid until {{date}}',
      grace: 'Renewal was due {{date}}',
      lapsed: 'Ended {{date}}',
    },
    manage: 'Manage subscription',
    manageOnPhone:
      'Your subscription is billed by the App Store or Google Play. To change or cancel it, open that store on your phone, tap your profile picture and choose Subscriptions.',
  },
  theme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  more: 'More',
  version: 'Kitroll {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your events will be removed from this device. Everything that has synced stays in your account.',
    unsentTitle_one: '{{count, number}} change hasn’t synced.',
    unsentTitle_other: '{{count, number}} changes haven’t synced.',
    unsentMessage_one: 'It will be lost if you sign out now.',
    unsentMessage_other: 'They will be lost if you sign out now.',
    review: 'Review',
    offlineTitle: 'You’re offline.',
    offlineMessage: 'You can’t sign in again, or lend, until you have a connection.',
    confirmAnyway: 'Sign out anyway',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'All your events, gear, photos, people and loan history will be deleted. This can’t be undone.',
    subscriptionWarning:
      'This doesn’t cancel your subscription. Cancel it first, under Manage subscription.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    deleted: 'Your account has been deleted',
  },
};
