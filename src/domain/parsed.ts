export interface Refusal {
  kind: 'refused';
  reason: string;
}

/** What a parser made of a piece of text. */
export type Parsed<Value> = { kind: 'accepted'; value: Value } | Refusal;

export function accept<Value>(value: Value): Parsed<Value> {
  return { kind: 'accepted', value };
}

export function refuse(reason: string): Refusal {
  return { kind: 'refused', reason };
}
