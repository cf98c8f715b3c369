import { getBOMEncoding, isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

const DECLARATION_BYTES = 256;

// A declaration that can be read a byte a letter is not in UTF-16, though .NET programs say so.
const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-16)([^"']+)/i;

/** A decoder for the encoding that a document's first bytes name. It throws on bytes that differ. */
export function xmlDecoderFor(head: Uint8Array): InstanceType<typeof TextDecoder> {
  const declaration = isomorphicDecode(head.subarray(0, DECLARATION_BYTES));
  const label = getBOMEncoding(head) ?? DECLARED_ENCODING.exec(declaration)?.[1];
  return new TextDecoder(label, { fatal: true });
}
