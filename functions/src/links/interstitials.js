// An interstitial is a sign-in, consent or bot challenge page served in place of the content.

const INTERSTITIAL_HOST_PATTERN =
  /^(?:accounts?|auth|consent|guce|login|passport|sec|signin|sso|verify)\..+\./;
const INTERSTITIAL_PATH_PATTERN =
  /\/(?:log-?in|sign[-_]?in|authwall|challenge|checkpoint|consent|\w*captcha|cookie-?wall|unsupported-?browser)(?:$|[/.])/i;
const HOME_PATH_PATTERN = /^\/(?:[a-z]{2}(?:-[a-z]{2})?\/?)?$/i;

const INTERSTITIAL_TITLES = [
  '(?:just a moment|one moment, please|please wait|loading|redirecting)(?:\\.{3}|…)',
  'attention required!.*',
  'access (?:to this page has been )?denied\\.?',
  '(?:403 (?:- )?forbidden|404 (?:- )?not found|page not found|too many requests)',
  'are you a (?:robot|human)\\?',
  '.+ - are you a robot\\?',
  '(?:robot|security|browser) check(?:point)?',
  '(?:human|bot) verification',
  '(?:checking your browser|verify(?:ing)? (?:that )?you are (?:a )?human).*',
  'pardon our interruption|client challenge|ddos-guard|vercel security checkpoint|captcha',
  'making sure you.re not a bot!',
  '(?:before you continue|bevor sie zu|avant d.accéder à|antes de ir a).* (?:google|youtube).*',
  '(?:cookie consent|your privacy choices|we value your privacy)',
  '(?:log ?in|sign in)(?: (?:[-–|•]|to|or) .*)?',
  // What these sites call every page until their script has run.
  'tiktok - make your day|reddit - (?:dive into anything|the heart of the internet)',
  'spotify [-–] web player.*|google search',
  'вы не робот\\?|ой!|验证中心|禁止访问',
];
const INTERSTITIAL_TITLE_PATTERN = new RegExp(`^(?:${INTERSTITIAL_TITLES.join('|')})$`, 'i');

// Cloudflare, AWS WAF, HUMAN, DataDome, Imperva, Amazon and Google, in any language.
const INTERSTITIAL_SELECTOR = [
  '#challenge-form',
  '#challenge-error-text',
  '#challenge-container',
  '#px-captcha',
  'script[src*="captcha-delivery.com"]',
  'iframe[src*="_Incapsula_Resource"]',
  'form[action*="validateCaptcha"]',
  'form[action*="//consent."]',
].join(',');

/** Returns whether a redirect leaves the content for an interstitial or for the site's home page. */
export function isInterstitialRedirect(sourceUrl, targetUrl) {
  const source = new URL(sourceUrl);
  const target = new URL(targetUrl);
  const isHomeRedirect =
    target.host === source.host &&
    !HOME_PATH_PATTERN.test(source.pathname) &&
    HOME_PATH_PATTERN.test(target.pathname + target.search + target.hash);
  return (
    isHomeRedirect ||
    INTERSTITIAL_HOST_PATTERN.test(target.host) ||
    INTERSTITIAL_PATH_PATTERN.test(target.pathname)
  );
}

/** Returns whether the cheerio document `$`, whose own title is `title`, is an interstitial. */
export function isInterstitialPage($, title) {
  // A content page can embed a consent form or a captcha, and then it also has Open Graph tags.
  const hasOpenGraph = $('meta[property="og:title"]').length > 0;
  return (
    INTERSTITIAL_TITLE_PATTERN.test(title) || (!hasOpenGraph && $(INTERSTITIAL_SELECTOR).length > 0)
  );
}
