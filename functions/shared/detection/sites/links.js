/** Pages that stay links although their metadata, or a wider rule, gives another kind. */
export const LINK_SITES = [
  ['Spotify', 'spotify.com', /^(?:\/intl-[\w-]+|\/embed)?\/(?:episode|show|artist)\//],
  ['Deezer', 'deezer.com', /\/(?:episode|show|artist)\/\d/],
  ['Apple Podcasts', 'podcasts.apple.com itunes.apple.com', /\/podcast\/([^/?#]+)/],
  ['Amazon Music', 'music.amazon.*', /^\/podcasts\//],
  ['Audible', 'audible.*', /^\/podcast\/([^/?#]+)/],
  ['YouTube', 'youtube.com', /^\/(?:watch\?|shorts\/|live\/)/],
  ['YouTube', 'youtu.be', /^\/\w/],
];
