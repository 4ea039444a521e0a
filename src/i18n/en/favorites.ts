export const favorites = {
  add: 'Add to favorites',
  remove: 'Remove from favorites',
  removeMessage: '{{name}} will no longer be in your favorites.',
  removeHint: 'Press and hold a chicken to remove it',
  unavailable: 'No longer available',
  emptyTitle: 'No favorites yet',
  emptyMessage: 'Tap the star on a chicken to keep it here.',
  browse: 'Browse chickens',
};
