export const profile = {
  onboardingTitle: 'Set up your profile',
  onboardingHint: 'Other keepers see this next to your chickens.',
  start: 'Start browsing',
  useAnotherAccount: 'Use another account',
  displayName: 'Display name',
  displayNamePlaceholder: 'Your name or your farm’s',
  displayNameLength: 'Display name must be {{min}}–{{max}} characters',
  provincePlaceholder: 'Where you live',
  provinceRequired: 'Choose a province',
  bio: 'About you',
  bioPlaceholder: 'The breeds you keep, and for how long',
};
