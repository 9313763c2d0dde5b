import { LOGIN_CODE_LIFETIME_MS } from '../../shared/limits.js';
import { MINUTE_MS } from '../durations.js';

const INSTRUCTION = `Type it into Findling within ${LOGIN_CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once.`;
const DISCLAIMER =
  'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it, and we will never ask you to share it.';

const SANS_FONTS = "Geist, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const MONO_FONTS = "'Geist Mono', ui-monospace, Menlo, Consolas, monospace";

// Tables and inline styles, because many mail clients drop style sheets. Nothing is loaded remotely.
function renderHtml(code) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Your Findling code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #14161D !important; }
        .card { background: #1B1E27 !important; border-color: #2C2F38 !important; }
        .code { background: #0B0C11 !important; }
        .text { color: #F4EFE6 !important; }
        .secondary { color: #B5B2AE !important; }
        .accent { color: #E8743A !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #F4EFE6;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; padding: 40px 20px; font-family: ${SANS_FONTS};">
      <tr>
        <td class="text" style="padding: 0 4px 20px; font-size: 22px; font-weight: 800; letter-spacing: -0.6px; color: #14161D;">Findling<span style="color: #E8743A;">.</span></td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 24px; border: 1px solid #E8DFD0; border-radius: 22px; background: #FBF8F2;">
          <p class="secondary" style="margin: 0 0 10px; font-family: ${MONO_FONTS}; font-size: 11px; letter-spacing: 1.6px; text-transform: uppercase; color: #615F5F;">Sign in</p>
          <h1 class="text" style="margin: 0 0 22px; font-size: 30px; line-height: 34px; font-weight: 800; letter-spacing: -1px; color: #14161D;">Here’s your <span class="accent" style="color: #9E4318;">code.</span></h1>
          <p class="code" style="margin: 0 0 20px; padding: 20px 0 20px 10px; border-radius: 16px; background: #14161D; font-family: ${MONO_FONTS}; font-size: 34px; font-weight: 700; letter-spacing: 10px; text-align: center; color: #F4EFE6;">${code}</p>
          <p class="secondary" style="margin: 0; font-size: 16px; line-height: 24px; color: #4A4A4D;">${INSTRUCTION}</p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 20px 4px 0; font-size: 13px; line-height: 20px; color: #615F5F;">${DISCLAIMER}</td>
      </tr>
    </table>
  </body>
</html>`;
}

/** The subject carries the code, so that it shows in a notification and the keyboard can offer it. */
export function buildLoginMail(code) {
  return {
    subject: `${code} is your Findling code`,
    text: `Your Findling code is ${code}\n\n${INSTRUCTION}\n\n${DISCLAIMER}\n`,
    html: renderHtml(code),
  };
}
