import type { Requirement } from '@/domain/activity';
import { createProfile } from '@/domain/profile';
import type { Preferences } from '@/domain/record-schemas';
import { getPreferences, getProfile, patchPreferences } from '@/domain/records';
import { putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { saveChanges } from './run-action';
import { selectPackAccess } from '../selectors/pack-selectors';

export function completeOnboarding(app: AppContext): Promise<boolean> {
  const firstPackId = selectPackAccess(app.store.getState()).targetPack?.id ?? null;
  return saveChanges(app, (records, now) =>
    getProfile(records).onboardingDone
      ? []
      : [putRecord('profile', createProfile(app.services.device.createId(), now, firstPackId))],
  );
}

export function updatePreferences(app: AppContext, patch: Partial<Preferences>): Promise<boolean> {
  return saveChanges(app, (records) => [patchPreferences(records, patch)]);
}

export function setRequirementExcluded(
  app: AppContext,
  requirement: Requirement,
  isExcluded: boolean,
): Promise<boolean> {
  return saveChanges(app, (records) => {
    const otherRequirements = getPreferences(records).excludedRequirements.filter(
      (other) => other !== requirement,
    );
    const excludedRequirements = isExcluded
      ? [...otherRequirements, requirement]
      : otherRequirements;
    return [patchPreferences(records, { excludedRequirements })];
  });
}
