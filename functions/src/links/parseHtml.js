import { loadBuffer } from 'cheerio';

// Parsing takes quadratic time in the nesting depth, and the fetch timeout cannot interrupt it.
const PAGE_MAX_TAGS = 20_000;
const DEFAULT_ENCODING = 'utf-8';

function limitTagCount(bytes) {
  let tagIndex = -1;
  for (let tagCount = 0; tagCount <= PAGE_MAX_TAGS; tagCount += 1) {
    tagIndex = bytes.indexOf('<', tagIndex + 1);
    if (tagIndex < 0) return bytes;
  }
  return bytes.subarray(0, tagIndex);
}

function loadDocument(bytes, encoding) {
  // `xml` selects htmlparser2, which is several times faster than the default parser.
  return loadBuffer(limitTagCount(bytes), { encoding, xml: { xmlMode: false } });
}

/** Returns a cheerio document. The header's `charset` overrides the one that the page declares. */
export function parseHtml({ bytes, charset }) {
  try {
    return loadDocument(bytes, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: DEFAULT_ENCODING,
    });
  } catch (error) {
    // cheerio recognizes some charsets that it cannot decode.
    if (!error.message.startsWith('Encoding not recognized')) throw error;
    return loadDocument(bytes, { userEncoding: DEFAULT_ENCODING });
  }
}
