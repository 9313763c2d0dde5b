/** Wording of apps whose short links, such as a.co and naver.me, can lead to anything. */
const SHARE_PHRASES = [
  [
    'book',
    /might like this book|Start reading it for free|Kindle (?:edition|Store)|: Books$|: A (?:Novel|Memoir)\b/im,
  ],
  ['film', /Check it out now on Prime Video/],
  ['song', /used #?Shazam to discover|\bon (?:Apple Music|Amazon Music|Anghami|JioSaavn)\b/],
  ['place', /^\[(?:네이버 ?지도|카카오맵|NAVER Maps?|KakaoMap)\]|[-–] Google Maps$/m],
  ['restaurant', /大众点评|^Check out .+ on (?:Yelp|OpenTable|Resy|Uber Eats|DoorDash)\b/],
];

/** Returns the kind that an app's share text reveals, or null. */
export function findPhraseKind(text) {
  return SHARE_PHRASES.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
