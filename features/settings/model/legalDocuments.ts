export interface LegalDocument {
  title: string;
  sections: { heading: string; body: string }[];
}

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  sections: [
    {
      heading: 'No account, no tracking',
      body: 'Youngflood has no sign-in, adverts, advertising ID or analytics. We don’t know who you are.',
    },
    {
      heading: 'Your marks stay on this device',
      body: 'So do your notes, stars, fishing times and settings. They are left out of cloud backups, and deleting the app deletes them. Export GPX to keep your own copy of your marks.',
    },
    {
      heading: 'What our server sees',
      body: 'To fetch tides and weather, the app sends a position rounded to about 100 metres, never a mark’s name. A place search sends the words you type. The server logs neither, and holds your internet address only briefly, to limit misuse.',
    },
    {
      heading: 'What others see',
      body: 'Our server asks weather services about a position rounded to about 2 kilometres, and may pass your search words to a place-name service. Neither is told anything about you. When you open a map, Apple or Google supplies the pictures and sees the area you look at.',
    },
    {
      heading: 'Location',
      body: 'The app reads your location only when you tap “Use my location”, and never in the background.',
    },
    {
      heading: 'Payments and reminders',
      body: 'Your app store handles payment for Plus, and we never see your card or name. Trial reminders are set on this device, not sent from a server.',
    },
    {
      heading: 'Questions',
      body: 'Use the contact details on Youngflood’s page in your app store.',
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  sections: [
    {
      heading: 'Using Youngflood',
      body: 'You may use the app for your own fishing, and share the pictures and files it makes. Your app store’s standard licence terms also apply.',
    },
    {
      heading: 'The decision is yours',
      body: 'Tides, weather and seasons are predictions. They can be wrong, late or missing, and are not a safety verdict or a navigation aid. You decide whether to go, and it is up to you to follow local rules.',
    },
    {
      heading: 'Plus',
      body: 'Plus is a subscription, charged to your store account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends. A free trial, for new subscribers, turns into a paid subscription in the same way.',
    },
    {
      heading: 'Cancelling and refunds',
      body: 'Cancel with “Manage subscription” in Settings; deleting the app doesn’t cancel. You keep Plus to the end of the period you’ve paid for. Your app store handles refunds.',
    },
    {
      heading: 'Going back to free',
      body: 'Nothing is deleted. You can still open, edit and export every mark and keep every star. You just can’t add more than the free limits allow.',
    },
    {
      heading: 'Your rights',
      body: 'The app is provided as it is, as far as the law allows. Nothing here takes away your rights as a consumer.',
    },
  ],
};
