import { fireEvent, screen } from '@testing-library/react-native';

import * as menuRowModule from '@/components/menu-row';
import { MINUTE_MS } from '@/domain/local-time';

import * as menuItemModule from './menu-item-view';
import { getCoreActivityIds, STARTER } from '../../../test/support/catalogue-samples';
import { advanceTimers, renderApp } from '../../../test/support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  getHeadingTexts,
  getRadio,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  enterText,
  expireSubscription,
  pressButton,
  pressButtons,
  scrollTo,
  selectRadio,
} from '../../../test/support/user-actions';
import { ActivityMenuRow } from '../shared/activity-menu-row';

const CORE_ROW = /, House menu/;

describe('courses', () => {
  test('a selected course is the only section, and is not collapsed', async () => {
    await renderApp();

    await selectRadio('Mains');

    expect(getHeadingTexts()).toEqual(['What sounds good?', 'Mains']);
    expect(getButtonNames(CORE_ROW).length).toBeGreaterThan(5);
    expect(queryButton(/^Show/)).toBeNull();
  });

  test('"Show n more" expands a course, and "Show fewer" collapses it', async () => {
    await renderApp({
      hiddenActivityIds: [
        ...getCoreActivityIds('amuse').slice(7),
        ...(['starter', 'main', 'dessert'] as const).flatMap(getCoreActivityIds),
      ],
    });

    await pressButton('Show 2 more in Amuse-bouche');
    expect(getButtonNames(CORE_ROW)).toHaveLength(7);

    await pressButton('Show fewer in Amuse-bouche');
    expect(getButtonNames(CORE_ROW)).toHaveLength(5);
  });

  test('the rows rotate at midnight while the Menu is open', async () => {
    await renderApp({ time: '2027-01-09T23:59' });
    const [firstRowName] = getButtonNames(CORE_ROW);

    await advanceTimers(MINUTE_MS);

    expect(getButtonNames(CORE_ROW)).not.toContain(firstRowName);
  });

  test.each([
    ['Restore items', '/hidden-items'],
    ['Add your own', '/activity-form?course=amuse'],
  ])('an empty course offers "%s"', async (name, expectedUrl) => {
    await renderApp({ hiddenActivityIds: getCoreActivityIds('amuse') });

    await pressButton(name);

    expect(screen).toHavePathnameWithParams(expectedUrl);
  });

  test('the pick button stays visible after the header has scrolled away', async () => {
    await renderApp();
    const layout = { x: 0, y: 0, width: 400, height: 300 };
    await fireEvent(screen.getByTestId('menu-hero'), 'layout', { nativeEvent: { layout } });

    await scrollTo(screen.getByLabelText('Activities'), { y: 1000 });

    expect(getHeadingTexts()).not.toContain('What sounds good?');
    await pressButton('Lift the cloche');
    expect(getButton('Do this')).toBeOnTheScreen();
  });
});

describe('Chef’s Specials', () => {
  test('the teaser opens the Premium sheet', async () => {
    await renderApp();

    await pressButton(/with Premium$/);

    expect(getHeading('The whole kitchen')).toBeOnTheScreen();
  });

  test('Premium replaces the teaser with this month’s specials, as the first section', async () => {
    await renderApp({ isPremium: true });

    expect(getHeadingTexts()[1]).toBe('Chef’s Specials');
    expect(getButton('Snip a paper snowflake')).toBeOnTheScreen();
    expect(queryButton(/with Premium$/)).toBeNull();
  });

  test('a lapse while Specials is selected returns to All and the teaser', async () => {
    const services = await renderApp({ isPremium: true });
    await selectRadio('Chef’s Specials');

    await expireSubscription(services);

    expect(getRadio('All')).toBeChecked();
    expect(getButton(/with Premium$/)).toBeOnTheScreen();
    expect(queryButton('Snip a paper snowflake')).toBeNull();
  });

  test('a free user sees their own special', async () => {
    await renderApp({ url: '/activity-form?course=special' });

    await enterText('What is it?', 'Carve a pumpkin');
    await pressButton('Save');

    expect(getHeading('Chef’s Specials')).toBeOnTheScreen();
    expect(getButton('Carve a pumpkin')).toBeOnTheScreen();
  });
});

describe('row renders', () => {
  /** Returns a counter of the renders of every row component. The spies call the originals. */
  async function renderMenuWithTimer() {
    const spies = [
      jest.spyOn(menuItemModule, 'MenuItemView'),
      jest.spyOn(ActivityMenuRow, 'type'),
      jest.spyOn(menuRowModule, 'MenuRow'),
    ];
    await renderApp({ url: STARTER.url });
    await pressButtons('Start a 5 min timer', 'Close', 'Back');
    for (const spy of spies) {
      expect(spy).toHaveBeenCalled();
      spy.mockClear();
    }
    return () => spies.reduce((count, spy) => count + spy.mock.calls.length, 0);
  }

  test('a timer tick re-renders no Menu row', async () => {
    const getRenderCount = await renderMenuWithTimer();

    await advanceTimers(MINUTE_MS);

    expect(screen.getByText(/^(4:00|3:5\d) left$/)).toBeOnTheScreen();
    expect(getRenderCount()).toBe(0);
  });

  test('a points change re-renders no Menu row', async () => {
    const getRenderCount = await renderMenuWithTimer();

    await pressButtons(`Done: ${STARTER.title}`, 'Back to the menu');

    expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
    expect(getRenderCount()).toBe(0);
  });
});
