export const share = {
  share: 'Share',
  title: 'Share this chicken',
  enabled: 'Public link is on',
  disabled: 'Public link is off',
  publicData: {
    title: 'Anyone with the link can see',
    message:
      'This chicken’s photos, videos, details and description, and your display name, profile photo and province. They don’t need the app.',
  },
  privateData: {
    title: 'Your contact details stay private',
    message: 'Your account’s phone number and e-mail are never shown. You can turn the link off at any time.',
  },
  enable: 'Turn on public link',
  send: 'Send link',
  message: 'See {{name}} ({{breed}}) on KaiNgam {{url}}',
  paused: 'The link doesn’t open while this chicken isn’t shown to others.',
  copy: 'Copy',
  copied: 'Link copied',
  revoke: 'Turn off public link',
  revokeTitle: 'Turn off this link?',
  revokeMessage: 'Links already sent stop working for good. A preview picture may stay in LINE or Facebook.',
  confirmRevoke: 'Turn off',
};
