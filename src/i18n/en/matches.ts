export const matches = {
  newMatches: 'New matches',
  messages: 'Messages',
  emptyTitle: 'No matches yet — keep swiping',
  keepSwiping: 'Keep swiping',
  noMessagesTitle: 'No messages yet',
  noMessagesHint: 'Tap a new match to say hello.',
  deletedUser: 'Deleted user',
  removedChicken: 'Removed',
  ownPreview: 'You: {{preview}}',
  previews: { image: 'Sent a photo', viewing: 'Proposed a viewing' },
  hasUnsentMessages: 'Has unsent messages',
};
