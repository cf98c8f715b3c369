type Rewrite = [RegExp, string];

/** Done before Unicode's own folding, which would turn "º" into a letter. */
const LOOKALIKES: Rewrite[] = [
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  [/[\u2010-\u2015\u2212\ufe58\ufe63]/g, '-'],
  [/[º˚⁰ᵒ]/g, '°'],
  [/[′’‘´`ʹʼ]/g, "'"],
  [/[″”“„ʺ˝]|''/g, '"'],
  [/[、،]/g, ','],
  [/٫/g, '.'],
];

const word = (choices: string): RegExp => new RegExp(`(?<![a-z])(?:${choices})(?![a-z])`, 'g');

/** A lone "O" is left out on purpose: it is east in German and west in French. */
const WORDS: Rewrite[] = [
  [word('north|nord|norte|noord|с\\. ?ш\\.?|北[緯纬]'), 'n'],
  [word('south|s[uü]d|su[rl]|zuid|ю\\. ?ш\\.?|南[緯纬]'), 's'],
  [word('east|o?ost|l?este|est|в\\. ?д\\.?|[東东][経經经]'), 'e'],
  [word('west|o[uv]est|oeste|з\\. ?д\\.?|西[経經经]'), 'w'],
  [word('latitud(?:e|ine)?|lat\\.?|breite(?:ngrad)?'), 'φ'],
  [word('longitud(?:e|ine)?|(?:long?|lng)\\.?|länge(?:ngrad)?'), 'λ'],
  [word('latlng|latlong?'), 'φ λ'],
  [word('degrees?|deg'), '°'],
  [word('minutes?|mins?'), "'"],
  [word('seconds?|secs?'), '"'],
  [/(\d) ?d ?(\d+) ?m ?([\d.,]+)s/g, `$1°$2'$3"`],
  [/(\d) ?d ?([\d.,]+) ?m/g, "$1°$2'"],
  [/(\d)(?:[d*度]|o(?= ?[\d.,]+'))/g, '$1°'],
  [/分/g, "'"],
  [/秒/g, '"'],
];

/** Any words, unless they could bear on the order or the signs: "x, y", "point", "southern". */
const CAPTION = "(?:(?!(?<![a-z'])[xysw]\\b|point\\b|south|west)[^\\dφλ:()]){3,}";

/** What surrounds a position in a message, a table or a piece of code. */
const WRAPPING: Rewrite[] = [
  // GeoJSON and WKT put the longitude first.
  [/^[^[]*"coordinates" ?: ?\[ ?([-\d.]+) ?, ?([-\d.]+)[^[]*$/, 'λ$1 φ$2'],
  [/^(?:srid=4326;)?point ?\( ?([-\d.]+) ([-\d.]+) ?\)$/, 'λ$1 φ$2'],
  [/["']?([φλ])["']? ?[:=]? ?(?:["']([-+\d.,]+)["'])?/g, '$1$2'],
  [/^<(?:wpt|trkpt|rtept|node) /, ''],
  [
    /^(?:(?:my|gps|co-?ordinates?|coords?|position|location|loc|(?:dropped )?pin|wgs ?84)[ :=]+)+/,
    '',
  ],
  [new RegExp(`^${CAPTION}(?:: ?| \\()(?=.*(?:°|\\d[.,]\\d{3}))`), ''],
  [new RegExp(`^(.*(?:°|\\d[.,]\\d{3}).*?) ?\\(${CAPTION}\\)$`), '$1'],
  // A datum, an accuracy, a height or a zoom level.
  [/[ ,;(]+(?:±|\+\/-|accuracy[ :=]) ?[\d.]+ ?(?:m|ft)\)?$/, ''],
  [/[ ,(]+wgs[ -]?84\)?$/, ''],
  [/[ ,;]+(?:alt(?:itude)?|ele(?:vation)?)[ :=]+[-\d.]+ ?(?:m|ft)?$/, ''],
  [/(?<=\.\d+|[nsew]), ?[\d.]+ ?(?:z|m|ft)$/, ''],
  [/^"([^"]*)"([,; ]+)"([^"]*)"$/, '$1$2$3'],
  [/^(["'])(.*)\1$/, '$2'],
  [/^(?:[ ([{<@]|📍)+|[ )\]}>/.,;!]+$/g, ''],
  [/^([φλ])[ ,/]*([φλ])\(?(.+?)(?:, |; ?|(?<=\.\d+),|(?<=[.,]\d+) )(.+)$/, '$1$3; $2$4'],
];

/** Notations of instruments and charts, spelt out. */
const NOTATIONS: Rewrite[] = [
  // 48°51'.504
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  // -.1246
  [/(?<=^|[,;+-] ?|\.\d+ )\.(?=\d)/g, '0.'],
  // Wikipedia copies one position three times over.
  [/^(.+[ew]) \/ [\d.]+°[ns] [\d.]+°[ew](?: \/ [-\d.]+; [-\d.]+)?$/, '$1'],
  // ISO 6709: +48.8584+002.2945
  [/^([+-]\d\d\.\d+)([+-]\d{3}\.\d+)(?:[+-][\d.]+)?$/, '$1, $2'],
  // NMEA: 4851.504,N,00217.670,E
  [/^(\d\d)(\d\d\.\d+)[ ,]*([ns])[ ,]*(\d{3})(\d\d\.\d+)[ ,]*([ew])$/, '$1°$2$3 $4°$5$6'],
  // Aviation: 485130N 0021740E
  [
    /^(\d\d)(\d\d)(\d\d(?:\.\d+)?)?([ns])[ ,/]*(\d{3})(\d\d)(\d\d(?:\.\d+)?)?([ew])$/,
    "$1°$2'$3$4 $5°$6'$7$8",
  ],
];

/** Undoes what keyboards, word processors and web pages do to digits and punctuation. */
export function withPlainCharacters(text: string): string {
  return (
    rewrite(text, LOOKALIKES)
      .normalize('NFKC')
      // Arabic and Persian digits: each run starts at a multiple of sixteen.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Leaves one spelling of each thing: the marks ° ' ", the letters n s e w, and the labels φ λ. */
export function withOneSpelling(text: string): string {
  return rewrite(withPlainCharacters(text).toLowerCase(), [...WORDS, ...WRAPPING, ...NOTATIONS]);
}

function rewrite(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((sofar, [pattern, result]) => sofar.replace(pattern, result), text);
}
