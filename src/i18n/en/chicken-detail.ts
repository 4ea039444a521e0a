export const chickenDetail = {
  tabs: { about: 'About', pedigree: 'Pedigree', health: 'Health' },
  age: 'Age',
  weight: 'Weight',
  color: 'Color',
  hatchDate: 'Hatch date',
  bandNumber: 'Band number',
  bloodline: 'Bloodline',
  favorite: 'Favorite',
  favorited: 'Favorited',
  liked: 'Liked',
  report: 'Report',
  unavailableMessage: 'This chicken has been removed or hidden.',
  seeOthers: 'See other chickens',
  notices: {
    hidden: {
      title: 'Under review',
      message:
        'Others can’t see this chicken while our team checks it against the community rules. Editing it doesn’t end the review.',
    },
    draft: {
      title: 'Draft',
      message: 'Only you can see this chicken. To publish it, tap Edit and turn on “Show to others”.',
    },
    sold: {
      title: 'Marked as sold',
      message: 'It no longer appears in Discover or search, and stays in pedigrees.',
    },
    deceased: {
      title: 'Marked as deceased',
      message: 'It no longer appears in Discover or search. Its photos, records and pedigree are kept.',
    },
  },
};
