export const notifications = {
  channels: {
    matches: 'New matches',
    messages: 'Messages',
    viewings: 'Viewings',
    records: 'Health and breeding',
  },
  disabled: 'Notifications are off',
  enable: 'Turn on',
  imageMessage: 'Sent you a photo',
  viewing: {
    proposed: '{{name}} proposed a viewing',
    changed: '{{name}} proposed a change to the viewing',
    accepted: '{{name}} accepted the viewing',
    declined: '{{name}} declined the viewing',
    cancelled: 'Your viewing with {{name}} was cancelled',
  },
};
