/** A stretch of a document, with the elements around it opened and closed to make it whole. */
interface XmlPiece {
  xml: string;
  /** How many of its leading start tags belong to earlier pieces. */
  reopenedDepth: number;
  /** How many of its trailing end tags belong to later pieces. */
  unclosedDepth: number;
}

interface XmlCutter {
  /** Takes the next text, which may end anywhere. Null when it completes nothing. */
  cut(text: string): XmlPiece | null;
  /** Throws if the document was cut short. */
  finish(): void;
}

/** GPX needs six levels, and vendors' extensions a few more. */
const MAX_DEPTH = 64;

const MAX_TOKEN_LENGTH = 32_768;

const TAG = /\s*(<(\/?)([^\s<>/!?]+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>)/;
const CONTENT = /([^<]+(?=<)|<!\[CDATA\[[^]*?\]\]>)/;
// A DOCTYPE that declares anything, such as an entity, matches no token and so is refused.
const ASIDE = /<!--[^]*?-->|<\?[^]*?\?>|<!DOCTYPE[^[>]*>/;

/** Finds only where tags begin and end. Checking and reading them is left to the XML parser. */
export function createXmlCutter(): XmlCutter {
  const token = new RegExp(`${TAG.source}|${CONTENT.source}|${ASIDE.source}`, 'y');
  const openNames: string[] = [];
  let unfinished = '';

  function takeTokens(text: string): string {
    let taken = '';
    let end = 0;
    for (let match = token.exec(text); match; match = token.exec(text)) {
      end = token.lastIndex;
      // By index, since destructuring runs an iterator, which is slow without a JIT.
      taken += match[1] ?? match[4] ?? '';
      if (match[2]) openNames.pop();
      else if (match[3] && text[end - 2] !== '/') openNames.push(match[3]);
      if (openNames.length > MAX_DEPTH) throw new Error('Elements are nested too deeply');
    }
    unfinished = bound(text.slice(end));
    return taken;
  }

  return {
    cut(text) {
      const startTags = openNames.map((name) => `<${name}>`);
      const body = takeTokens(unfinished + text);
      const endTags = openNames.map((name) => `</${name}>`).reverse();
      const xml = [...startTags, body, ...endTags].join('').trim();
      return xml ? { xml, reopenedDepth: startTags.length, unclosedDepth: endTags.length } : null;
    },
    finish() {
      if (openNames.length > 0 || unfinished.trim()) throw new Error('The document is unfinished');
    },
  };
}

/**
 * Text, CDATA or a comment of such a length is nothing that a track needs (an embedded photo,
 * perhaps), so all of it goes but the two characters that may have begun its ending.
 */
function bound(unfinished: string): string {
  if (unfinished.length <= MAX_TOKEN_LENGTH) return unfinished;
  const opening = /^(?:<!--|<!\[CDATA\[|(?!<))/.exec(unfinished);
  if (!opening) throw new Error('A tag is broken or never ends');
  return opening[0] + unfinished.slice(-2);
}
