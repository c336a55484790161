export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'Ring wear is the circle a much-played record leaves on its sleeve.',
  discogs: {
    title: 'Discogs',
    sources:
      'Pressing details, covers and prices marked “est.” come from Discogs. Other values are medians of sales between collectors here. Neither is an appraisal.',
    // Discogs' API terms prescribe this wording.
    notice:
      'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ‘Discogs’ is a trademark of Zink Media, LLC.',
  },
  licenses: {
    title: 'Licenses',
    message: 'Ringwear is made with these open-source typefaces and libraries.',
  },
  privacy: {
    title: 'Privacy notice',
    heading: 'What Ringwear knows, and who can see it',
    topics: {
      private: {
        title: 'Only you',
        text: 'What your collection is worth, what you paid, your notes, shelf locations, record photos, gear and listening history. Your collection too, unless you make it public.',
      },
      public: {
        title: 'Other collectors',
        text: 'Your handle, picture, bio, genres, streak, followers, posts, comments, room messages, listings and ratings. Never your email address.',
      },
      market: {
        title: 'People you deal with',
        text: 'The messages between you. They see your postal address only while they have something to send you. Card details go to the payment provider, never to Ringwear.',
      },
      moderators: {
        title: 'Moderators',
        text: 'Content that someone has reported, the details of a disputed order or trade, and your email address while a payout to you is due.',
      },
      discogs: {
        title: 'Discogs',
        text: 'Your catalog searches are passed on without your name, and covers load from its servers. If you link your account, Ringwear only reads your collection, and stores the access encrypted.',
      },
      phone: {
        title: 'This phone',
        text: 'Your collection is kept here so that it works offline, and is removed when you sign out. Photos lose their location data when they are uploaded. Crash reports hold the kind of error, your phone’s model and the app’s version, never anything you wrote.',
      },
      deletion: {
        title: 'If you leave',
        text: 'Deleting your account removes your records, gear, spins, posts, messages and photos. Past orders, trades and moderators’ decisions are kept, without your name, handle or address. You can export your collection first.',
      },
    },
  },
} as const;
