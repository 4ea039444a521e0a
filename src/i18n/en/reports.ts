export const reports = {
  chickenTitle: 'Report this chicken',
  userTitle: 'Report this user',
  hint: 'Choose a reason. They won’t know who reported.',
  reasons: {
    animal_welfare: 'Animal welfare',
    fraud: 'Fraud',
    inappropriate: 'Inappropriate',
    spam: 'Spam',
    other: 'Other',
  },
  note: 'Details',
  notePlaceholder: 'What happened?',
  send: 'Send report',
  sent: 'Thanks, we will review your report',
};
