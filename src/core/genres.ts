import type { Genre } from '@/core/types';

export const GENRES: readonly Genre[] = [
  'Rock',
  'Electronic',
  'Jazz',
  'Funk / Soul',
  'Hip Hop',
  'Pop',
  'Reggae',
  'Blues',
  'Latin',
  'Classical',
  'Folk, World, & Country',
  'Stage & Screen',
  'Non-Music',
  "Children's",
  'Brass & Military',
];
