// SoundCloud puts tracks at /user/track, among its own pages and the tabs of a profile.
const SOUNDCLOUD_PAGES = 'charts|discover|feed|jobs|pages|people|search|settings|stations|tags|you';
const SOUNDCLOUD_TABS =
  'albums|comments|followers|following|likes|popular-tracks|reposts|sets|spotlight|tracks';
const SOUNDCLOUD_TRACK_PATTERN = new RegExp(
  `^/(?!(?:${SOUNDCLOUD_PAGES})/)[\\w-]+/(?:sets/|(?!(?:${SOUNDCLOUD_TABS})(?![\\w-])))([\\w-]+)`,
);

/** Pages of one track, album or playlist. siteRules.js describes the row format. */
export const MUSIC_SITES = [
  // Streaming and shops
  [
    'Spotify',
    'spotify.com',
    /\/(?:track|album|playlist|prerelease)\/\w/,
    /uri=spotify(?::|%3A)(?:track|album)/,
  ],
  ['Spotify', 'spotify.link spoti.fi spotify.app.link', /^\/\w/],
  [
    'Apple Music',
    'music.apple.com itunes.apple.com',
    /\/(?:album|song|playlist|music-video)\/(?:pl\.|([^/?#]+))/,
  ],
  ['YouTube Music', 'music.youtube.com', /^\/(?:watch\?|playlist\?|browse\/MPRE)/],
  ['Amazon Music', 'music.amazon.*', /^\/(?:albums|tracks|(?:user-)?playlists)\/\w/],
  ['Amazon Music', 'amazon.*', /^\/music\/player\/(?:albums|tracks)\/\w/],
  ['Deezer', 'deezer.com', /\/(?:track|album|playlist)\/\d/],
  ['Deezer', 'link.deezer.com deezer.page.link dzr.page.link', /^\/\w/],
  ['TIDAL', 'tidal.com', /\/(?:track|album|playlist|video)\/[\da-f]/],
  ['Qobuz', 'qobuz.com', /\/(?:album|track)\/([^/?#]+)/],
  ['SoundCloud', 'on.soundcloud.com soundcloud.app.goo.gl snd.sc', /^\/\w/],
  ['SoundCloud', 'soundcloud.com', SOUNDCLOUD_TRACK_PATTERN],
  ['Bandcamp', 'bandcamp.com', /^\/(?:track|album)\/([^/?#]+)/],
  ['Pandora', 'pandora.com', /\/([^/?#]+)\/(?:TR|AL)\w{6}/],
  ['Pandora', 'pandora.app.link', /^\/\w/],
  ['iHeart', 'iheart.com', /\/(?:songs|albums)\/([^/?#]+)-\d/],
  ['Napster', 'napster.com', /\/(?:track|album)\/([^/?#]+)/],
  [
    'Audiomack',
    'audiomack.com',
    /^\/[^/?#]+\/(?:song|album)\/([^/?#]+)/,
    /^\/(?:song|album)\/[^/?#]+\/([^/?#]+)/,
  ],
  ['Mixcloud', 'mixcloud.com', /^\/(?!(?:discover|live|genres)\/)[^/?#]+\/([^/?#]*-[^/?#]*)/],
  ['Beatport', 'beatport.com', /\/(?:track|release)\/([^/?#]+)\/\d/],
  ['Traxsource', 'traxsource.com', /^\/(?:track|title)\/\d+(?:\/([^/?#]+))?/],
  ['Juno Download', 'junodownload.com', /^\/products\/([^/?#]+)/],
  ['Boomkat', 'boomkat.com', /^\/products\/([^/?#]+)/],
  ['Bleep', 'bleep.com', /^\/release\/\d+(?:-([^/?#]+))?/],
  ['7digital', '7digital.com', /\/release\/([^/?#]+)/],
  ['Jamendo', 'jamendo.com', /\/(?:track|album)\/\d+(?:\/([^/?#]+))?/],

  // Links to several services
  ['Songlink', 'song.link album.link odesli.co', /^\/(?!about|pricing|terms|privacy)\w/],
  ['Songwhip', 'songwhip.com', /^\/[^/?#]+\/([^/?#]+)/],
  ['Linkfire', 'lnk.to', /^\/\w/],
  ['Feature.fm', 'ffm.to orcd.co', /^\/\w/],
  ['DistroKid', 'distrokid.com', /^\/hyperfollow\/[^/?#]+\/([^/?#]+)/],

  // Databases and lyrics
  ['Shazam', 'shazam.com', /\/(?:track|song|album)\/\d+(?:\/([^/?#]+))?/],
  ['Shazam', 'shz.am', /^\/t\d/],
  ['Discogs', 'discogs.com', /\/(?:release|master)\/(?:view\/)?\d+(?:-([^/?#]+))?/],
  [
    'MusicBrainz',
    'musicbrainz.org',
    /^\/(?:release|release-group|recording|track|work)\/[\da-f]{8}/,
  ],
  ['Last.fm', 'last.fm lastfm.*', /\/music\/[^/?#+][^/?#]*\/(?:[^/?#+][^/?#]*\/)?([^/?#+][^/?#]*)/],
  ['Rate Your Music', 'rateyourmusic.com', /^\/(?:release\/\w+|song)\/[^/?#]+\/([^/?#]+)/],
  ['AllMusic', 'allmusic.com', /^\/(?:album|song)\/(?:release\/)?(?:([^/?#]+)-)?m[wtr]\d/],
  ['Album of the Year', 'albumoftheyear.org', /^\/(?:album|song)\/\d+-([^/?#.]+)/],
  ['Metacritic', 'metacritic.com', /^\/music\/([^/?#]+)\/\w/],
  ['Pitchfork', 'pitchfork.com', /^\/reviews\/(?:albums|tracks)\/(?:\d+-)?([^/?#]+)/],
  ['SensCritique', 'senscritique.com', /^\/(?:album|morceau)\/([^/?#]+)\/\d/],
  [
    'Genius',
    'genius.com',
    /^\/([^/?#]+)-lyrics\b/,
    /^\/albums\/[^/?#]+\/([^/?#]+)/,
    /^\/songs\/\d/,
  ],
  ['Musixmatch', 'musixmatch.com', /\/(?:lyrics|album)\/[^/?#]+\/([^/?#]+)/],
  ['AZLyrics', 'azlyrics.com', /^\/lyrics\/\w/],

  // Regional services
  ['Яндекс Музыка', 'music.yandex.*', /^\/(?:album|track)\/\d|\/playlists\/\w/],
  ['Звук', 'zvuk.com', /^\/(?:track|release)\/\d/],
  ['VK Музыка', 'vk.com vk.ru', /^\/(?:music\/(?:album|playlist)\/|audio-?\d+_)/],
  ['Anghami', 'anghami.com', /^\/(?:song|album|playlist)\/\d/],
  ['Boomplay', 'boomplay.com', /\/(?:songs|albums|share\/(?:music|album))\/\d/],
  ['JioSaavn', 'jiosaavn.com saavn.com', /^\/(?:song|album)\/([^/?#]+)/, /^\/s\/(?:song|album)\//],
  ['Gaana', 'gaana.com', /^\/(?:song|album)\/([^/?#]+)/],
  ['网易云音乐', 'music.163.com', /\/(?:song|album|playlist)(?:\/\d|\/?\?)/],
  ['网易云音乐', '163cn.tv', /^\/\w/],
  ['QQ音乐', 'y.qq.com', /\/(?:songDetail|albumDetail|song|album)\/\w|\/playsong\.html/],
  ['酷狗音乐', 'kugou.com', /^\/(?:song|mixsong|album)\/./],
  ['豆瓣音乐', 'music.douban.com', /^\/subject\/\d/],
  ['豆瓣音乐', 'douban.com', /\/music\/(?:subject\/)?\d/],
  ['NeoDB', 'neodb.social', /^\/album\/\w/],
  ['KKBOX', 'kkbox.com', /\/(?:song|album)\/[\w-]/],
  ['JOOX', 'joox.com', /\/(?:single|album)\/\w/],
  ['Zing MP3', 'zingmp3.vn', /^\/(?:bai-hat|album)\/([^/?#]+)/],
  ['LINE MUSIC', 'music.line.me', /(?:\/|target=)(?:track|album)\b/],
  ['AWA', 'awa.fm', /^\/(?:track|album)\/\w/],
  ['レコチョク', 'recochoku.jp', /^\/(?:song|album)\/\w/],
  ['mora', 'mora.jp', /^\/package\/\d/],
  ['OTOTOY', 'ototoy.jp', /^\/_\/default\/p\/\d/],
  ['Melon', 'melon.com', /[?&](?:songId|albumId)=\d/],
  ['Genie', 'genie.co.kr', /^\/detail\/(?:song|album)Info/],
  ['Bugs', 'bugs.co.kr', /^\/(?:track|album)\/\d/],
  ['VIBE', 'vibe.naver.com', /^\/(?:track|album)\/\d/],
];
