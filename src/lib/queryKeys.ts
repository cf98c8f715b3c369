/** A kind of stored data. Announcing a change to it refreshes every query under it. */
export type Topic = 'tracks' | 'calories';

export type StoredKey = readonly [Topic, ...(string | number | null)[]];
