import { STARTER } from '../../../test/support/catalogue-samples';
import { renderApp, type RenderOptions } from '../../../test/support/render-app';
import { getButton, getHeading, getHeadingTexts } from '../../../test/support/screen-queries';
import {
  openLink,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test/support/user-actions';

test.each<RenderOptions & { heading: string; title: string }>([
  { heading: 'Activities you removed', title: STARTER.title, hiddenActivityIds: [STARTER.id] },
  { heading: 'Packs off the menu', title: 'Fresh Air', hiddenPackIds: ['fresh-air'] },
  {
    heading: 'Left out by your preferences',
    title: 'Noise',
    preferences: { excludedRequirements: ['noise'] },
  },
])('"$heading" lists $title until it is restored', async ({ heading, title, ...options }) => {
  await renderApp({ ...options, earnedPackCount: 1, url: '/hidden-items' });
  expect(getHeadingTexts()).toEqual(['Hidden items', heading]);

  await pressButton(`Restore ${title}`);

  expect(getHeadingTexts()).toEqual(['Hidden items', 'Nothing under here']);
});

test('active filters are listed until they are cleared', async () => {
  await renderApp({ url: '/filters' });
  await selectRadio('Desk');
  await openLink('/hidden-items');

  await pressButton('Clear Desk');

  expect(getHeading('Nothing under here')).toBeOnTheScreen();
});

test('a restored activity is marked New on the Menu', async () => {
  await renderApp({ hiddenActivityIds: [STARTER.id], url: '/settings' });

  await pressButtons('Hidden items', `Restore ${STARTER.title}`, 'Back to the menu');

  expect(getButton(STARTER.title)).toHaveAccessibleName(/New$/);
});
