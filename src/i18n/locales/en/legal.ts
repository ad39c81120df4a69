export const legal = {
  terms: {
    link: 'Terms',
    title: 'Terms of use',
    summary:
      'Kitroll keeps track of the gear you lend. Your records are yours, lending needs a subscription, and you can leave at any time.',
    sections: [
      {
        heading: 'Your account',
        body: 'You sign in with Apple, or with an email and a password. Keep your sign-in details to yourself: you are responsible for what is done with your account. The people you lend to don’t need an account.',
      },
      {
        heading: 'Subscription',
        body: 'Checking gear out, checking it in and swapping it need a monthly or annual subscription. The App Store or Google Play charges the price shown before you subscribe, and renews it for the same period until you cancel there. Cancel at least 24 hours before a renewal to avoid its charge. Refunds follow the store’s rules.',
      },
      {
        heading: 'When a subscription ends',
        body: 'You can still set up events, view your records, print labels and export reports. If the store can’t be reached when a renewal is due, lending keeps working for 3 more days.',
      },
      {
        heading: 'Your records',
        body: 'You own what you enter, and we store it only to provide Kitroll to you. Add other people’s names and contact notes only if you are allowed to. Don’t use Kitroll for anything unlawful, or to disrupt it or reach someone else’s account.',
      },
      {
        heading: 'Working offline',
        body: 'Changes made without a connection exist only on your device until they sync. They are lost if, before then, you sign out, remove the app, clear your browser’s data or lose the device.',
      },
      {
        heading: 'Your loans are your own',
        body: 'Kitroll records what you tell it. It is not a party to your loans, and doesn’t insure your gear. As far as the law allows, it is provided as it is, and we aren’t liable for lost or damaged equipment or for interruptions. Your legal rights as a consumer are not affected.',
      },
      {
        heading: 'Leaving',
        body: 'You can delete your account in Settings at any time. That deletes your records but doesn’t cancel your subscription, which you do in the store. We may close an account that breaks these terms.',
      },
    ],
  },
  privacy: {
    link: 'Privacy',
    title: 'Privacy policy',
    summary:
      'Kitroll stores what you enter so that it can sync between your devices. It shows no adverts, does no tracking and sells nothing about you.',
    sections: [
      {
        heading: 'About you',
        body: 'We store your email, and either a one-way hash of your password or the identifier and sign-in token that Apple gives us. We also store your plan and the date it is paid until. The store handles payment, so we never see your card.',
      },
      {
        heading: 'About your events',
        body: 'We store your events, your gear and its photos, the names and contact notes of the people you add, and each handover with its time, its note and a random identifier of the device that recorded it. No other account can see them.',
      },
      {
        heading: 'Camera, photos and files',
        body: 'Labels are read on your device, and the camera’s picture is not saved or sent while you scan. A photo that you add to an item is stored without its location. A spreadsheet that you import is read by our server and not kept. Labels and reports are made on your device.',
      },
      {
        heading: 'On your device',
        body: 'Kitroll keeps your sign-in, a copy of your records and any unsent changes on your device, so that it works offline. Signing out removes them. If a device is signed out for you, as after a password reset, its copy stays until you remove it on the sign-in screen.',
      },
      {
        heading: 'Who else is involved',
        body: 'Apple confirms who you are if you sign in with Apple. An email provider delivers password reset codes. Error reports may be sent to Sentry, with technical details such as the device model and the code that failed, and without contact notes or your sign-in. Our server sees your network address, and uses it to limit repeated sign-in attempts.',
      },
      {
        heading: 'Correcting, exporting and deleting',
        body: 'You can edit your records and export them as PDF or CSV. Deleting a person erases their contact note, while their name stays in that event’s loan history. Deleting an event deletes its gear, people and history. Deleting your account removes everything from our server and from the device you use to do it. Backups hold a copy until they are replaced.',
      },
    ],
  },
};
