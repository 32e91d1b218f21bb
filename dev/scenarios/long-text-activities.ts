import {
  MAX_DURATION_LABEL_LENGTH,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/activity';
import type { OwnActivity } from '@/domain/record-schemas';

const INSTRUCTIONS =
  'Start with the top shelf and take down everything that you can hold in one hand. Put the warm ' +
  'colours on the left and the cool colours on the right, and wipe the wood while it is bare. ';

/** Each text field has its maximum length. */
export const LONG_TEXT_ACTIVITIES: Omit<OwnActivity, 'createdAt'>[] = [
  {
    id: 'own-long',
    title: 'Rearrange the whole living-room bookshelf by colour while humming something warm',
    instructions: ''.padEnd(MAX_INSTRUCTIONS_LENGTH - 1, INSTRUCTIONS) + '.',
    course: 'amuse',
    durationLabel: 'about 1 hour 45 mins',
  },
  {
    id: 'own-unbroken',
    title: 'W'.repeat(MAX_TITLE_LENGTH),
    instructions: 'W'.repeat(MAX_INSTRUCTIONS_LENGTH),
    course: 'amuse',
    durationLabel: 'W'.repeat(MAX_DURATION_LABEL_LENGTH),
  },
];
