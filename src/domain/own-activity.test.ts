import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  getExistingTitles,
  isDuplicateTitle,
  validateOwnActivity,
  type OwnActivityDraft,
} from './own-activity';
import { OwnActivitySchema } from './record-schemas';
import { buildActivity, NOW } from '../../test/support/factories';

function validateDraft(fields: Partial<OwnActivityDraft>) {
  return validateOwnActivity({
    title: 'Hum',
    course: 'main',
    instructions: '',
    durationLabel: '',
    ...fields,
  });
}

describe('validateOwnActivity', () => {
  test('requires only a title and a course', () => {
    expect(validateDraft({}).errors).toEqual({});
  });

  test('reports each missing field under its name', () => {
    expect(validateDraft({ title: '', course: null })).toEqual({
      input: null,
      errors: { title: 'Give it a name first.', course: 'Choose a course.' },
    });
  });

  test.each(['  ', '\n\t', '\u200B\u200D', '\u3164', '\uFE0F'])(
    'treats the title %j as empty',
    (title) => {
      expect(validateDraft({ title }).errors.title).toBe('Give it a name first.');
    },
  );

  test('trims the title and normalises it to one NFC line', () => {
    expect(validateDraft({ title: ' Cafe\u0301\n visit ' }).input?.title).toBe('Caf\u00E9 visit');
  });

  test('keeps line breaks in the instructions', () => {
    expect(validateDraft({ instructions: 'One\nTwo\n' }).input?.instructions).toBe('One\nTwo');
  });

  describe.each([
    ['title', 80],
    ['instructions', 500],
    ['durationLabel', 20],
  ])('%s', (field, limit) => {
    test.each(['😀', 'e\u0301'])(`accepts ${limit} of %s`, (character) => {
      expect(validateDraft({ [field]: ` ${character.repeat(limit)} ` }).errors).toEqual({});
    });

    test(`rejects ${limit + 1} characters`, () => {
      expect(validateDraft({ [field]: 'a'.repeat(limit + 1) }).errors).toEqual({
        [field]: `Keep it to ${limit} characters.`,
      });
    });
  });

  test('every accepted input is a valid stored record', () => {
    const text = fc.string({ unit: 'binary', maxLength: 90, size: 'max' });
    fc.assert(
      fc.property(text, text, (title, instructions) => {
        const { input } = validateDraft({ title, instructions });
        fc.pre(input !== null);

        expect(v.is(OwnActivitySchema, { ...input, id: 'a1', createdAt: NOW.isoTimestamp })).toBe(
          true,
        );
      }),
    );
  });
});

describe('isDuplicateTitle', () => {
  const activities = [buildActivity({ id: 'a1', title: 'Chef’s café' })];

  test('ignores case, spacing and apostrophe style', () => {
    expect(isDuplicateTitle(getExistingTitles(activities, 'starter', 'new'), " CHEF'S  CAFÉ")).toBe(
      true,
    );
  });

  test('ignores other courses', () => {
    expect(getExistingTitles(activities, 'main', 'new').size).toBe(0);
  });

  test('ignores the activity being edited', () => {
    expect(getExistingTitles(activities, 'starter', 'a1').size).toBe(0);
  });
});
