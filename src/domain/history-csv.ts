import { unparse } from 'papaparse';

import { COURSE_LABELS } from './labels';
import type { Completion } from './record-schemas';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses multi-line values and full-width operators. */
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export function formatHistoryCsv(completions: Completion[]): string {
  const fields = ['Date', 'Time', 'Activity', 'Course', 'Points'];
  const data = completions.map((completion) => [
    completion.localDate,
    completion.timeOfDay,
    completion.activityTitle,
    COURSE_LABELS[completion.course].name,
    completion.pointsAwarded,
  ]);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}
