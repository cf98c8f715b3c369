import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { isWellFormedXml } from './wellFormed';
import { createXmlCutter } from './xmlCutter';

export type XmlAttributes = Partial<Record<string, string>>;

/** Names come without their prefix. The root's parent is null. */
interface XmlListener {
  open(name: string, parent: string | null, attributes: XmlAttributes | undefined): void;
  /** `text` is the content of an element that has no children. */
  close(name: string, parent: string | null, text: string): void;
}

/** Both throw on malformed XML. */
interface XmlStream {
  write(text: string): void;
  finish(): void;
}

/** The parser's ordered form: a node's first key is its name, and holds its children. */
type XmlNode = Record<string, XmlNode[]> & { '#text'?: string; ':@'?: XmlAttributes };

const UNREAD = 'extensions';

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  // Without this, references such as `&#233;` stay as they are written.
  htmlEntities: true,
  jPath: false,
  // Often half of a recording. They are still validated.
  stopNodes: [`gpx.trk.trkseg.trkpt.${UNREAD}`],
};

/** Validates and parses a document a piece at a time, and reports each element but extensions. */
export function createXmlStream(listener: XmlListener): XmlStream {
  const cutter = createXmlCutter();
  const parser = new XMLParser(OPTIONS);
  let content = '';

  function visit(
    nodes: XmlNode[],
    parent: string | null,
    reopenedDepth: number,
    unclosedDepth: number,
  ): void {
    nodes.forEach((node, index) => {
      const name = Object.keys(node)[0];
      if (name === '#text') content += node[name];
      if (!name || name === '#text' || (name === UNREAD && parent)) return;
      const reopened = index === 0 ? reopenedDepth : 0;
      const unclosed = index === nodes.length - 1 ? unclosedDepth : 0;
      if (reopened <= 0) {
        content = '';
        listener.open(name, parent, node[':@']);
      }
      visit(node[name] ?? [], name, reopened - 1, unclosed - 1);
      if (unclosed <= 0) listener.close(name, parent, content);
    });
  }

  return {
    write(text) {
      const piece = cutter.cut(text);
      if (!piece) return;
      // The parser alone accepts mismatched tags and plain text.
      if (!isWellFormedXml(piece.xml)) throw new Error('The XML is malformed');
      visit(parser.parse(piece.xml), null, piece.reopenedDepth, piece.unclosedDepth);
    },
    finish: cutter.finish,
  };
}
