import { screen } from '@testing-library/react-native';

import { getActivityByTitle } from '../support/catalogue-samples';
import { relaunchApp, renderApp } from '../support/render-app';
import { getButton, getButtonNames, getPickedTitle, queryButton } from '../support/screen-queries';
import { pressButton, pressButtons, scrollTo, selectRadio } from '../support/user-actions';

test('a new user goes from Onboarding to Done, and keeps the points after a restart', async () => {
  const services = await renderApp({ isOnboardingDone: false });

  await pressButtons('Skip', 'Lift the cloche', 'Do this', 'Done');
  await relaunchApp(services);

  expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
});

test('an exhausted user in a waiting room gets five picks that they can do', async () => {
  await renderApp();
  await pressButton('What suits right now?');
  await selectRadio('Running on empty');
  await selectRadio('Out and about');

  for (const buttonName of ['Lift the cloche', ...Array(4).fill('Pick again')]) {
    await pressButton(buttonName);
    expect(getActivityByTitle(getPickedTitle())).toMatchObject({
      energyLevel: 'low',
      locations: expect.arrayContaining(['public']),
    });
  }
});

test('a user who picks and leaves finds the activity waiting, one tap from Done', async () => {
  const services = await renderApp();
  await pressButton('Lift the cloche');
  const title = getPickedTitle();
  await pressButton('Do this');

  services.device.advanceTime({ hours: 3 });
  await relaunchApp(services);

  expect(getButton(`Now serving: ${title}`)).toBeOnTheScreen();
  await pressButtons(`Done: ${title}`, 'Back to the menu');
  expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
  expect(queryButton(/^Now serving/)).toBeNull();
});

test('a Premium user sees five rows of a course, with the rest collapsed', async () => {
  await renderApp({ isPremium: true });
  await scrollTo(screen.getByLabelText('Activities'), { y: 100 });

  const names = getButtonNames(/./);
  const headerIndex = names.indexOf('Add your own to Amuse-bouche');
  const footerIndex = names.findIndex((name) => /^Show \d\d more in Amuse-bouche$/.test(name));

  expect(names.slice(headerIndex + 1, footerIndex)).toHaveLength(5);
});
