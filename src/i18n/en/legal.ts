const rules = {
  introduction:
    'KaiNgam is for showing chickens, sharing what you know and finding breeding partners. These rules apply to every profile, photo, video and message.',
  sections: [
    {
      title: 'No fighting, betting or cruelty',
      paragraphs: [
        'Do not post photos or videos of fights or sparring, and do not use KaiNgam to arrange them. Gamefowl are welcome for their looks and bloodlines.',
        'Do not offer, take or advertise bets of any kind.',
        'Do not show or encourage harming or neglecting an animal.',
      ],
    },
    {
      title: 'Be honest',
      paragraphs: [
        'Post only your own chickens, with photos and videos that you have the right to use.',
        'Give the true breed, age, pedigree and health history.',
        'Do not pose as another person or farm, cheat anyone, or offer stolen birds or protected wildlife.',
      ],
    },
    {
      title: 'Respect each other',
      paragraphs: [
        'No threats, harassment, hate speech or sexual content.',
        'No spam or unrelated advertising.',
        'Do not pass on anyone’s address, map pin or phone number without permission.',
      ],
    },
    {
      title: 'Meet safely',
      paragraphs: [
        'Meet by day, and tell someone where you are going.',
        'See the bird before you pay. KaiNgam handles no payments and does not verify what members say.',
        'Postpone a viewing if any bird in your flock is ill, and quarantine new birds.',
        'Never tell anyone your sign-in code. We will never ask for it.',
      ],
    },
    {
      title: 'When a rule is broken',
      paragraphs: [
        'Report the chicken or the user, or block them. They are not told who reported. Animal welfare and fraud reports are reviewed first.',
        'A chicken that three people report is hidden until a moderator has reviewed it.',
        'Moderators can hide a chicken or suspend an account. If you think we made a mistake, contact support.',
      ],
    },
  ],
};

const privacy = {
  introduction:
    'This notice says what KaiNgam keeps about you, who can see it and how to remove it. We use your data only to run the app and keep it safe. There are no ads and no tracking.',
  sections: [
    {
      title: 'What we keep',
      paragraphs: [
        'Your phone number or e-mail address, to sign you in, and your language and notification settings.',
        'What you add: your profile, chickens, photos, videos, pedigrees, health records and clutches.',
        'What you do: likes, passes, favorites, matches, messages, viewings, blocks and reports.',
        'A session and a notification token for each phone, until you sign out or leave it unused for 90 days.',
        'Counts of requests by account or IP address, for a day at most, to prevent abuse. Our logs hold no codes or message texts.',
      ],
    },
    {
      title: 'Who can see it',
      paragraphs: [
        'Members you have not blocked see your profile and the chickens you show, with their pedigrees and health summaries. Anyone with a share link, or the link to one of these photos or videos, can open it without the app.',
        'A chicken’s owner sees that you liked it. Only you and your match see your messages, chat photos and viewings.',
        'Other members never see your phone number, e-mail address, settings, passes, favorites, blocks, drafts, full health records, clutches or reports.',
        'Our moderators and operators can read stored data, including chats, to review reports and run the service.',
        'An SMS or e-mail provider delivers your sign-in codes. Apple or Google delivers notifications, with their text, and draws the map of a viewing.',
      ],
    },
    {
      title: 'Your location',
      paragraphs: [
        'The app never reads your phone’s location, and we remove location tags from every photo and video.',
        'Members see only the province you chose. The place of a viewing is shown only in that chat.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'In Profile you can correct your details, turn notifications off, download a copy of your data and delete your account. For any other request about your data, contact support.',
        'Deleting a chicken removes its photos and videos at once. Signing out removes your chats and drafts from that phone.',
      ],
    },
    {
      title: 'When you delete your account',
      paragraphs: [
        'Your profile, chickens and messages are hidden at once, and erased within 30 days. This cannot be undone.',
        'Erasure usually takes a few hours. While a report on you or your chickens is open, it waits, within those 30 days.',
        'If your account was suspended, we keep a one-way code (a keyed hash) of your phone number and e-mail address, only to refuse a new account.',
        'Unnamed entries remain in other members’ chats, favorites and pedigrees. Reports you made remain without your name or note.',
        'A backup can hold your data until that backup is discarded.',
      ],
    },
  ],
};

export const legal = { rules, privacy };
