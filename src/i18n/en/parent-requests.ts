export const parentRequests = {
  title: 'Pedigree requests',
  pending: {
    tab: 'Waiting',
    delete: 'Decline',
    deleteTitle: 'Decline this request?',
    emptyTitle: 'No requests waiting',
    emptyMessage:
      'When a match names your chicken as a sire or dam, others see it only after you confirm here.',
  },
  confirmed: {
    tab: 'Confirmed',
    delete: 'Revoke',
    deleteTitle: 'Revoke your confirmation?',
    emptyTitle: 'Nothing confirmed yet',
    emptyMessage: 'What you confirm is listed here, and you can revoke it at any time.',
  },
  question: { sire: 'Is {{name}} the sire of {{childName}}?', dam: 'Is {{name}} the dam of {{childName}}?' },
  parent: { sire: 'Sire · your chicken', dam: 'Dam · your chicken' },
  child: 'Offspring',
  childHatchedOn: 'Hatched {{date}}',
  hiddenUser: 'Unavailable user',
  confirm: 'Confirm',
  confirmedToast: 'Confirmed. Others now see it in the pedigree.',
  deleteMessage: '{{name}} will be removed from that chicken’s pedigree.',
};
