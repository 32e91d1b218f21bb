/** Whitespace, controls, zero-width characters, Hangul fillers and the blank Braille cell. */
const BLANK_TEXT = /^[\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

const COMBINING_DIACRITICS = /[\u0300-\u036F]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims and normalises to NFC. Text with no visible character becomes the empty string. */
export function normalizeText(text: string): string {
  return BLANK_TEXT.test(text) ? '' : text.trim().normalize('NFC');
}

export function normalizeSingleLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Maps strings that differ only in case, spacing or apostrophe style to one key. */
export function foldCase(text: string): string {
  return normalizeSingleLine(text).toLowerCase().replace(/[‘’]/g, "'");
}

export function foldCaseAndDiacritics(text: string): string {
  return foldCase(text).normalize('NFD').replace(COMBINING_DIACRITICS, '');
}

/** Groups thousands without Intl, whose digits and separators vary with the device locale. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
