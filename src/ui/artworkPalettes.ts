import { pickByHash } from '@/core/pickByHash';

export interface ArtworkPalette {
  background: string;
  /** Readable on `background`. */
  text: string;
  primary: string;
  secondary: string;
}

export const ARTWORK_PALETTES: readonly [ArtworkPalette, ...ArtworkPalette[]] = [
  { background: '#0F2A47', text: '#F3E9D2', primary: '#3F8FD2', secondary: '#F3E9D2' },
  { background: '#E9B824', text: '#1A1714', primary: '#1A1714', secondary: '#F6EFDC' },
  { background: '#A82B1C', text: '#FCE3D2', primary: '#F8C9A8', secondary: '#2A0F0B' },
  { background: '#EDE5D0', text: '#1F5C49', primary: '#1F5C49', secondary: '#E0552B' },
  { background: '#5B3A8C', text: '#FBE9B7', primary: '#F29BBF', secondary: '#FBE9B7' },
  { background: '#1F5C49', text: '#D4EB7A', primary: '#C5E063', secondary: '#0E2A21' },
  { background: '#F3B5A9', text: '#6E1A26', primary: '#7A1F2B', secondary: '#FBEAE0' },
  { background: '#2C1B12', text: '#F4DFA6', primary: '#C2761F', secondary: '#F4DFA6' },
  { background: '#0B6F70', text: '#F3F1DE', primary: '#F3F1DE', secondary: '#0E363B' },
  { background: '#D9DDE0', text: '#1B3F9E', primary: '#1B3F9E', secondary: '#EE4F27' },
];

/** Returns the same palette for the same `seed`, such as a title or a handle. */
export function getArtworkPalette(seed: string): ArtworkPalette {
  return pickByHash(seed, ARTWORK_PALETTES);
}
