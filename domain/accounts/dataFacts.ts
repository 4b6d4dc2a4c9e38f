// The app's screens and the public pages both say these, so the two cannot disagree.

/** The app adds a picture for each subject. */
export type FactSubject =
  | 'account'
  | 'answers'
  | 'bills'
  | 'favourites'
  | 'groups'
  | 'location'
  | 'maps'
  | 'messages'
  | 'reviews'
  | 'tastes';

export interface FactList {
  title: string;
  facts: [subject: FactSubject, name: string, detail: string][];
}

export const whatIsStored: FactList[] = [
  {
    title: 'Private to you',
    facts: [
      [
        'tastes',
        'Tastes, diets and allergies',
        'Groups see counts, such as “1 vegan”, and never whose.',
      ],
      [
        'favourites',
        'Favourites and history',
        'With your votes and reviews, they shape your picks. The area you asked about is kept for a day.',
      ],
      [
        'account',
        'Your account',
        'Email address, devices, purchases, settings, and whom you’ve blocked or reported.',
      ],
    ],
  },
  {
    title: 'Shared with your groups',
    facts: [
      [
        'messages',
        'Your name, photo and messages',
        'Also your ballots, poll answers, plans and replies, and whether you have Premium.',
      ],
      [
        'bills',
        'Dinners and bills',
        'Where you went together, what you said afterwards and your shares. Payment names show while you’re owed.',
      ],
      [
        'location',
        'Where a vote searched',
        'Rounded to about 100 m, and erased after 3 days. Tallyfork never follows where you go.',
      ],
    ],
  },
  {
    title: 'Beyond your groups',
    facts: [
      [
        'reviews',
        'Reviews',
        'Anyone on Tallyfork can read them, with your name.',
      ],
      [
        'answers',
        'After-dinner answers',
        'They count towards a place’s averages, with no name or date.',
      ],
      [
        'maps',
        'Searches and maps',
        'Google Maps gets the area and the words, and Mapbox draws the map. Neither is told your name.',
      ],
    ],
  },
];

export const whatDeletionDoes: FactList[] = [
  {
    title: 'What goes for good',
    facts: [
      [
        'account',
        'Your profile',
        'Name, photo, email, payment names and every sign-in.',
      ],
      [
        'tastes',
        'Your tastes and history',
        'Diets, allergies, favourites, visits and reviews.',
      ],
    ],
  },
  {
    title: 'What stays',
    facts: [
      [
        'messages',
        'Messages, results and bills',
        'They last as long as the group, and you show as “Former member”. Settle what you owe first.',
      ],
      [
        'groups',
        'Groups and plans',
        'Yours pass to another member. A group with only you in it is deleted.',
      ],
    ],
  },
];
