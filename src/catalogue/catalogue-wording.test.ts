import catalogue from './catalogue.json';

const { packs, activities } = catalogue;

function countSentences(text: string): number {
  // A sentence ends at terminal punctuation, optionally followed by a closing quotation mark.
  return text.match(/[.?!]’?(?= |$)/g)?.length ?? 0;
}

function getActivityTexts(activity: { title: string; instructions: string }): string[] {
  return [activity.title, activity.instructions];
}

describe('instructions', () => {
  const instructionTexts = activities.map(({ instructions }) => instructions);

  test('end with terminal punctuation', () => {
    expect(instructionTexts.filter((text) => !/[.?!]’?$/.test(text))).toEqual([]);
  });

  test('have at most 2 sentences', () => {
    expect(instructionTexts.filter((text) => countSentences(text) > 2)).toEqual([]);
  });

  test('have at most 180 characters', () => {
    expect(instructionTexts.filter((text) => text.length > 180)).toEqual([]);
  });
});

describe('user-visible text', () => {
  const visibleTexts = [
    ...packs.map(({ description }) => description),
    ...activities.flatMap(getActivityTexts),
  ];

  test.each([
    { category: 'judgemental words', pattern: /\b(just|simply|should|shouldn’t)\b/i },
    { category: 'dieting terms', pattern: /\b(calories?|diet(s|ing)?|weight loss|rewards?)\b/i },
    { category: 'breath holding', pattern: /\bhold(ing)? (a|the|your) breath\b/i },
    {
      category: 'fast breathing',
      pattern: /\b(breathe (fast|quickly)|(fast|quick|rapid) breath)/i,
    },
    { category: 'cold immersion', pattern: /\b(cold|ice) (bath|plunge|shower|water)\b/i },
    { category: 'alcohol', pattern: /\b(alcohol|beer|cocktail|gin|whisky|wine)s?\b/i },
    { category: 'unattended hazards', pattern: /\b(bath|candle|hob|oven|stove)s?\b/i },
    { category: 'shopping or feeds', pattern: /\b(buy|shopping|feeds?|social media)\b/i },
    {
      category: 'treatment claims',
      pattern: /\b(adhd|cures?|dopamine|heals?|symptoms?|therapy)\b/i,
    },
    { category: 'American spellings', pattern: /\b(center|color|cozy|favorite|gray|neighbor)/i },
    { category: 'straight quotation marks', pattern: /['"]/ },
  ])('contains no $category', ({ pattern }) => {
    expect(visibleTexts.filter((text) => pattern.test(text))).toEqual([]);
  });
});
