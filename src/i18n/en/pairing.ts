export const pairing = {
  prompt: 'Choose one of your chickens to pair with {{name}}',
  partnerSexes: { rooster: 'My roosters', hen: 'My hens', unknown: 'Sex not known' },
  noPartners: {
    rooster: 'You have no rooster yet',
    hen: 'You have no hen yet',
    unknown: 'No chicken of unknown sex',
  },
  changePartner: 'Check another chicken',
  generationsKnown_one: '{{count}} generation known',
  generationsKnown_other: '{{count}} generations known',
  noParents: 'No parents on record',
  addParents: 'Add parents of {{name}}',
  coefficient: 'Inbreeding coefficient of their chicks',
  notEnoughRecords: {
    title: 'Not enough records',
    message: 'Both chickens need a parent on record before we can tell whether they are related.',
  },
  levels: {
    noCommonAncestor: {
      title: 'No common ancestor on record',
      message: 'They may still share one that nobody has recorded.',
    },
    distant: { title: 'Distantly related', message: 'Less close than first cousins.' },
    firstCousins: { title: 'Related', message: 'At least as close as first cousins.' },
    halfSiblings: { title: 'Closely related', message: 'At least as close as half siblings.' },
    fullSiblings: {
      title: 'Very closely related',
      message: 'At least as close as full siblings, or a parent and its offspring.',
    },
  },
  meaningTitle: 'What it means',
  meaning:
    'For each gene, there is a {{percent}} chance that a chick gets the same copy from both parents, handed down from one ancestor.',
  references: {
    thisPair: 'This pair',
    firstCousins: 'First cousins',
    halfSiblings: 'Half siblings',
    fullSiblings: 'Full siblings, or parent and offspring',
  },
  commonAncestors_one: '{{count}} common ancestor',
  commonAncestors_other: '{{count}} common ancestors',
  moreAncestors: 'and {{count}} more, further back',
  isSire: 'The sire himself',
  isDam: 'The dam herself',
  aboveSire_one: 'The sire’s parent',
  aboveSire_other: '{{count}} generations above the sire',
  aboveDam_one: 'The dam’s parent',
  aboveDam_other: '{{count}} generations above the dam',
  pendingNotice: 'This includes a parent that its owner hasn’t confirmed yet.',
  recordsNotice:
    'Wright’s coefficient, from the pedigrees that keepers recorded. Where records are missing, the true figure can be higher. It is not a health assessment.',
};
