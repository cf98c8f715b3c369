import { fold, wordsOf } from './folding';

interface Stretch {
  text: string;
  isMatch: boolean;
}

/** Cuts a name into the stretches that the query's words match, and those between. */
export function emphasise(name: string, query: string): Stretch[] {
  // Folded letter by letter, since folding changes lengths: "ß" becomes "ss".
  const letters = (name.match(/[^][\u0300-\u036f]*/gu) ?? []).map((text) => ({
    text,
    folded: fold(text),
  }));
  const foldedName = letters.map(({ folded }) => folded).join('');
  const spans = wordsOf(query).flatMap((word) => {
    const atWordStart = ` ${foldedName}`.indexOf(` ${word}`);
    const from = atWordStart >= 0 ? atWordStart : foldedName.indexOf(word);
    return from >= 0 ? { from, to: from + word.length } : [];
  });

  const stretches: Stretch[] = [];
  let at = 0;
  for (const { text, folded } of letters) {
    const isMatch = spans.some(({ from, to }) => at >= from && at < to);
    const last = stretches.at(-1);
    if (last?.isMatch === isMatch) last.text += text;
    else stretches.push({ text, isMatch });
    at += folded.length;
  }
  return stretches;
}
