import { POINTS_PER_COMPLETION } from '@/domain/points';

const COMPLIMENTS = [
  'That hit the spot',
  'Compliments\nfrom the chef',
  'An excellent choice',
  'Nicely done',
  'The kitchen\nis delighted',
  'Small, and\nperfectly formed',
  'Chef’s kiss',
] as const;

/** Cycles with the points total, so that consecutive completions never repeat a compliment. */
export function getCompliment(points: number): string {
  const index = Math.floor(points / POINTS_PER_COMPLETION) % COMPLIMENTS.length;
  return COMPLIMENTS[index] ?? COMPLIMENTS[0];
}
