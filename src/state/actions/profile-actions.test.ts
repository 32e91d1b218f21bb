import { completeOnboarding, setRequirementExcluded } from './profile-actions';
import { launchApp } from '../../../test/support/launch-app';
import { selectPoints, selectPreferences, selectProfile } from '../selectors/profile-selectors';

test('Onboarding creates a profile that targets Fresh Air', async () => {
  const app = await launchApp({ isOnboardingDone: false });

  await completeOnboarding(app);

  expect(app.selectState(selectProfile)).toMatchObject({
    onboardingDone: true,
    nextPackId: 'fresh-air',
  });
});

test('repeating Onboarding keeps the existing profile', async () => {
  const app = await launchApp({ completionCount: 2 });

  await completeOnboarding(app);

  expect(app.selectState(selectPoints)).toBe(20);
});

test.each([
  ['food', true, ['noise', 'food']],
  ['noise', true, ['noise']],
  ['noise', false, []],
] as const)(
  'with noise excluded, setting %s to %s excludes %j',
  async (requirement, isExcluded, expected) => {
    const app = await launchApp({ preferences: { excludedRequirements: ['noise'] } });

    await setRequirementExcluded(app, requirement, isExcluded);

    expect(app.selectState(selectPreferences).excludedRequirements).toEqual(expected);
  },
);
