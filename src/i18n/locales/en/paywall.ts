export const paywall = {
  title: 'Lend with confidence',
  subtitle: 'Everything back before the van leaves.',
  features: {
    scan: { title: 'Scan to lend and return', detail: 'One scan, even with no signal' },
    swap: { title: 'Swap in a single tap', detail: 'Follow gear from hand to hand' },
    sync: { title: 'Phone and desktop', detail: 'The same records, live' },
  },
  plansLabel: 'Plans',
  plans: {
    annual: {
      name: 'Annual',
      billing: 'Billed every year',
      subscribe: 'Subscribe for {{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      billing: 'Billed every month',
      subscribe: 'Subscribe for {{price}} a month',
    },
  },
  saving: 'Save {{percent}}%',
  subscribe: 'Subscribe',
  renewal: 'Renews automatically. Cancel any time.',
  freeFeatures: 'Setting up events, printing labels and exporting reports are free.',
  lapsed: 'Your subscription has ended. Renew it to check gear out and in.',
  restore: 'Restore',
  activated: 'Your subscription is active',
  failures: {
    unreachable: 'Can’t reach the store. Check your connection and try again.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    failed: 'The purchase didn’t go through. Check your payment method and try again.',
    not_found: 'No active subscription was found.',
  },
  plansUnavailable: 'Plans aren’t available',
  onPhone: {
    title: 'Subscribe on your phone',
    message:
      'Open Kitroll on your phone, sign in to this account and choose a plan. It covers this browser too.',
    check: 'I’ve subscribed',
  },
  warning: {
    expiringTitle: 'Your subscription is up for renewal on {{date}}, during this event.',
    expiringMessage: 'Go online in the 3 days after that to keep lending.',
    graceTitle: 'Your renewal isn’t confirmed yet.',
    graceMessage:
      'Open Kitroll on your phone with a connection by {{graceEndDate}} to keep lending.',
  },
};
