export const users = {
  title: 'Farm page',
  ownTitle: 'My farm page',
  ownPageHint: 'As others see it',
  matched: 'Matched',
  memberSince: 'Member since {{month}}',
  openChat: 'Open chat',
  editProfile: 'Edit profile',
  noChickens: 'No chickens on show yet',
  addChicken: 'Add a chicken',
  menu: 'More options',
  unavailable: 'This farm page is no longer available',
};
