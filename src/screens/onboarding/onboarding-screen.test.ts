import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { STARTER } from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import { getButton, getHeading, getHeadingTexts } from '../../../test/support/screen-queries';
import { navigateBack, pressButton, scrollTo } from '../../../test/support/user-actions';

async function swipeToPage(pageIndex: number) {
  const x = pageIndex * Dimensions.get('window').width;
  await scrollTo(screen.getByLabelText('Introduction'), { x });
}

test('a swipe shows the next panel and hides the others from screen readers', async () => {
  await renderApp({ isOnboardingDone: false });

  await swipeToPage(1);

  expect(getHeadingTexts()).toEqual(['Can’t choose?\nThe chef will.']);
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('Next scrolls by one panel', async () => {
  await renderApp({ isOnboardingDone: false });

  await pressButton('Next');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: Dimensions.get('window').width,
    animated: true,
  });
});

test('Start opens the Menu, with no way back to Onboarding', async () => {
  await renderApp({ isOnboardingDone: false });
  await swipeToPage(2);

  await pressButton('Start');
  await navigateBack();

  expect(getHeading('What sounds good?')).toBeOnTheScreen();
});

test('a link does not bypass Onboarding', async () => {
  await renderApp({ isOnboardingDone: false, url: STARTER.url });

  expect(getButton('Skip')).toBeOnTheScreen();
});
