export const blocks = {
  block: 'Block',
  unblock: 'Unblock',
  confirmTitle: 'Block {{name}}?',
  confirmMessage:
    'You won’t see each other’s chickens or be able to chat, and your upcoming viewings are cancelled. You can unblock in Profile.',
  blocked: 'Blocked {{name}}',
  unblocked: 'Unblocked {{name}}',
  title: 'Blocked users',
  listHint: 'When you unblock someone, you see each other’s chickens again.',
  emptyTitle: 'You haven’t blocked anyone',
  emptyMessage: 'You can block someone from the menu of your chat.',
};
