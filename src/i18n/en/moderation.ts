export const moderation = {
  report: {
    titles: {
      post: 'Report this post',
      comment: 'Report this comment',
      listing: 'Report this listing',
      user: 'Report this collector',
      message: 'Report this message',
    },
    intro: 'What’s wrong? Only moderators see your report.',
    categoryRequired: 'Choose what’s wrong.',
    reasonLabel: 'What should the moderators know?',
    optionalReasonLabel: 'Anything to add? (optional)',
    reasonRequired: 'Tell the moderators what’s wrong.',
    send: 'Send report',
    sent: 'Thanks. A moderator will take a look.',
    alreadyReviewed: 'You’ve reported this before, and a moderator has reviewed it.',
  },
  categories: {
    spam: 'Spam',
    abuse: 'Harassment or hate',
    inappropriate: 'Explicit or violent',
    fraud: 'Scam or counterfeit',
    other: 'Something else',
  },
  errors: {
    own_content: 'You can’t report something of your own.',
  },
} as const;
