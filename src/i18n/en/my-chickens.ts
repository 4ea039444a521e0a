export const myChickens = {
  add: 'Add',
  totalLikes_one: '{{count}} like in all',
  totalLikes_other: '{{count}} likes in all',
  searchPlaceholder: 'Name or band no.',
  draft: 'Draft',
  underReview: 'Under review',
  continueDraft: 'Finish adding your chicken',
  continueNamedDraft: 'Finish adding {{name}}',
  emptyTitle: 'Add your first chicken to start matching',
  emptyMessage: 'Your likes are saved. They count once you have a chicken of your own.',
  noMatches: 'No chickens found',
  showAll: 'Show all',
};
