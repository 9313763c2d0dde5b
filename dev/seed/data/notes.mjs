import { LONG_BODY, LONG_TITLES } from './longText.mjs';

/** `replies` holds one conversation for each replier, as [sender, age, body], oldest first. */
export const NOTES = [
  {
    author: 'teo',
    age: { hours: 2 },
    itemTitle: 'La Chimera',
    body: 'Saw this twice in one week. Go in knowing nothing, and stay for the last song.',
    replies: {
      ana: [
        ['ana', { minutes: 95 }, 'Is it still showing anywhere?'],
        ['teo', { minutes: 25 }, 'Thursday, the late one. I would happily go a third time.'],
      ],
    },
  },
  {
    author: 'ana',
    age: { hours: 21 },
    itemTitle: 'Tasca do Largo',
    body: 'If you are in Lisbon this spring, this is the one. Eight tables, no bookings, and the owner picks your wine.',
    replies: {
      noor: [
        ['noor', { hours: 20 }, 'You went! Did he bring out the almond cake?'],
        ['ana', { hours: 19 }, 'Two slices. I did not ask for either.'],
        ['noor', { hours: 3 }, 'That means he likes you. Lunch there on Friday?'],
      ],
      teo: [
        ['teo', { hours: 18 }, 'Anything for someone who does not eat clams?'],
        ['ana', { hours: 17 }, 'The tomato rice. You will not miss a thing.'],
      ],
    },
  },
  {
    author: 'noor',
    age: { days: 3 },
    body: 'Nine hours on a train next week. Tell me the one book you would take.',
    replies: {},
  },
  {
    author: 'longFriend',
    age: { hours: 2 },
    itemTitle: LONG_TITLES.book,
    body: LONG_BODY,
    replies: {
      long: [
        ['long', { minutes: 50 }, LONG_TITLES.link],
        ['longFriend', { minutes: 10 }, LONG_BODY],
      ],
    },
  },
  {
    author: 'long',
    age: { days: 1 },
    itemTitle: LONG_TITLES.restaurant,
    body: LONG_BODY,
    replies: {},
  },
];
