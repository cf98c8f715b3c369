import { XMLValidator } from 'fast-xml-parser';

/** A number or a time that fills an attribute or an element. */
const PLAIN_VALUE = /(=")[-+\d.:TZ]+(?=")|(>)[-+\d.:TZ]+(?=<\/)/g;

/** An element with attributes, three or more times over. The lookahead prevents backtracking. */
const RUN = /(?=(<([^\s<>/]+) (?:[^<>]*\/>|[^]{0,1000}?<\/\2>)))\1{3,}/g;

/**
 * Points mostly differ only in their digits, which cannot make XML malformed. So two of each run
 * get the same verdict as all of it, which saves about a quarter of the time of reading.
 */
export function isWellFormedXml(xml: string): boolean {
  // A damaged memory card leaves runs of NUL in place of points, and the validator takes them for text.
  if (xml.includes('\0')) return false;
  return XMLValidator.validate(xml.replace(PLAIN_VALUE, '$1$2.').replace(RUN, '$1$1')) === true;
}
