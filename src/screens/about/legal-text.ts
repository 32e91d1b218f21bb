export type LegalSection = { title: string; text: string };

export const PRIVACY_SECTIONS: LegalSection[] = [
  {
    title: 'It stays on your phone',
    text: 'Your menu, history, points and settings are kept on this device. There is no account, no advertising and no tracking, and the app sends nothing about you to us or to anyone else.',
  },
  {
    title: 'Backups and exports',
    text: 'Your data leaves the app only in a file that you choose to share. Anyone who has that file can read it. An iPhone’s own device backup includes app data. On Android, this app is left out of cloud backups.',
  },
  {
    title: 'Purchases',
    text: 'Your phone’s app store handles subscriptions, under its own privacy policy. The app asks the store whether you have one, and remembers only the answer and when it asked. It never sees your payment details.',
  },
  {
    title: 'Notifications',
    text: 'The daily reminder and the timer’s notification are off until you switch them on. Your phone schedules them itself.',
  },
  {
    title: 'Erasing',
    text: '“Erase all data” in Settings removes everything the app has stored. Files you have already shared stay wherever you put them.',
  },
];

export const TERMS_SECTIONS: LegalSection[] = [
  {
    title: 'Suggestions, not advice',
    text: 'The activities are ideas for spare moments, not medical care. You know your body and your surroundings best, so skip anything that doesn’t feel safe or right.',
  },
  {
    title: 'What’s free',
    text: 'The house menu, your own activities, five chef’s picks a day and any three packs that you earn with points. Points have no cash value.',
  },
  {
    title: 'Premium',
    text: 'Premium is a monthly or yearly subscription, charged to your store account at the price shown when you confirm. It renews by itself unless you cancel at least 24 hours before the period ends.',
  },
  {
    title: 'Cancelling',
    text: 'Cancel or ask for a refund in your store account. Deleting the app or erasing your data doesn’t cancel. When Premium ends, you keep your points, your history and the first three packs you earned.',
  },
  {
    title: 'Your data',
    text: 'What you write is yours. We hold no copy, so we can’t recover it from a lost phone. A backup can.',
  },
  {
    title: 'The licence',
    text: 'The app is licensed to you under the standard terms of the store you got it from. Nothing here limits your rights as a consumer.',
  },
];
