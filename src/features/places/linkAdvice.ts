export const LINK_ADVICE = 'Open it in its map app, and copy the coordinates from there.';
