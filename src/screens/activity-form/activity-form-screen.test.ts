import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/local-time';

import { getCoreActivityIds, STARTER } from '../../../test/support/catalogue-samples';
import { advanceTimers, renderApp, runExternalEvent } from '../../../test/support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  getRadio,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  enterText,
  navigateBack,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test/support/user-actions';

const TITLE_LABEL = 'What is it?';
const STARTER_FORM_URL = '/activity-form?course=starter';
const EDIT_FORM = { ownActivityCount: 1, url: '/activity-form?id=own-1' };
const DUPLICATE_WARNING = 'Already in Starters. You can still save it.';

describe('saving', () => {
  test('a course’s header opens the form with that course selected', async () => {
    await renderApp();

    await pressButton('Add your own to Amuse-bouche');

    expect(getRadio(/^Amuse-bouche/)).toBeChecked();
  });

  test('Save scrolls to the new row in a course that was scrolled out of view', async () => {
    await renderApp({ url: STARTER_FORM_URL });
    await enterText(TITLE_LABEL, 'Smell the basil');
    await selectRadio(/^Dessert/);
    await selectRadio('2 min');

    await pressButton('Save');
    await advanceTimers(SECOND_MS);

    expect(getButton('Smell the basil, 2 min, Yours, New')).toBeOnTheScreen();
  });

  test('Save moves the Menu’s course filter to the new row’s course', async () => {
    await renderApp();
    await selectRadio('Starters');
    await pressButton('Add your own to Starters');
    await enterText(TITLE_LABEL, 'Bake scones');
    await selectRadio(/^Main/);

    await pressButton('Save');

    expect(getRadio('Mains')).toBeChecked();
    expect(getButton('Bake scones')).toBeOnTheScreen();
  });

  test('the instructions and a custom duration reach Activity Detail', async () => {
    await renderApp({ url: STARTER_FORM_URL });
    await enterText(TITLE_LABEL, 'Juggle');
    await enterText('How do you start?', 'Find three socks.');
    await selectRadio('Other');
    await enterText('In your own words', '8 minutes');

    await pressButtons('Save', 'Juggle');

    expect(screen.getByText('Find three socks.')).toBeOnTheScreen();
    expect(getButton('Start an 8 min timer')).toBeOnTheScreen();
  });

  test('Edit replaces the activity and keeps its other fields', async () => {
    await renderApp({ ownActivityCount: 1, url: '/activity/own-1' });
    await pressButton('Edit');
    await enterText(TITLE_LABEL, 'Water the fern');

    await pressButton('Save');

    expect(getButtonNames(/, Yours/)).toEqual(['Water the fern, 5 min, Yours']);
  });

  test('Save shows an edited row that is collapsed under All', async () => {
    await renderApp({ ...EDIT_FORM, favouriteIds: getCoreActivityIds('starter').slice(0, 5) });
    await enterText(TITLE_LABEL, 'Water the fern');

    await pressButton('Save');
    await advanceTimers(SECOND_MS);

    expect(getButton('Water the fern')).toBeOnTheScreen();
  });

  test('Save says where a hidden activity is', async () => {
    await renderApp({ ...EDIT_FORM, hiddenActivityIds: ['own-1'] });

    await pressButton('Save');

    expect(screen.getByText(/in Hidden items/)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('a missing title and course are reported only after Save', async () => {
    await renderApp({ url: '/activity-form' });
    const missingValueError = /^(Give it a name first|Choose a course)/;
    expect(screen.queryAllByText(missingValueError)).toHaveLength(0);

    await pressButton('Save');

    expect(screen.getAllByText(missingValueError)).toHaveLength(2);
  });

  test('an error clears once it is corrected', async () => {
    await renderApp({ url: STARTER_FORM_URL });
    await pressButton('Save');

    await enterText(TITLE_LABEL, 'Juggle');

    expect(screen.queryByText('Give it a name first.')).toBeNull();
  });

  test.each([
    [TITLE_LABEL, 80],
    ['How do you start?', 500],
  ])('"%s" reports more than %i characters while typing', async (label, limit) => {
    await renderApp({ url: STARTER_FORM_URL });

    await enterText(label, '🌱'.repeat(limit + 1));

    expect(screen.getByText(`Keep it to ${limit} characters.`)).toBeOnTheScreen();
    expect(screen.getByText(`${limit + 1}/${limit}`)).toBeOnTheScreen();
  });

  test('a duplicate of a hidden activity warns, and can still be saved', async () => {
    await renderApp({ hiddenActivityIds: [STARTER.id], url: STARTER_FORM_URL });

    await enterText(TITLE_LABEL, STARTER.title);
    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();

    await pressButton('Save');
    expect(getButton(`${STARTER.title}, Yours, New`)).toBeOnTheScreen();
  });

  test('an edited activity is not its own duplicate', async () => {
    await renderApp(EDIT_FORM);

    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Water plant number 1');
    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });
});

describe('leaving', () => {
  async function renderChangedForm() {
    const services = await renderApp({ url: STARTER_FORM_URL });
    await enterText(TITLE_LABEL, 'Juggle');
    return services;
  }

  test('an unchanged form closes without asking', async () => {
    await renderApp(EDIT_FORM);

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('going back asks first, and "Keep editing" keeps the text', async () => {
    await renderChangedForm();

    await navigateBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Juggle');
  });

  test('Discard closes the form and saves nothing', async () => {
    await renderChangedForm();

    await pressButtons('Close', 'Discard');

    expect(screen).toHavePathname('/');
    expect(queryButton('Juggle')).toBeNull();
  });

  test('a notification tap asks before it closes the form', async () => {
    const { notifications } = await renderChangedForm();

    await runExternalEvent(() => notifications.emitTap('reminder'));

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
