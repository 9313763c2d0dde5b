import { DomUtils, parseDocument } from 'htmlparser2';

/** Returns the text of a review or description that may hold HTML. */
export function convertHtmlToText(html) {
  if (!/[<&]/.test(html)) return html;
  return DomUtils.innerText(parseDocument(html.replace(/<br\s*\/?>|<\/p>/gi, '\n')).children);
}
