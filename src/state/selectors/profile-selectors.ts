import type { Preferences, Profile } from '@/domain/record-schemas';
import { getPreferences, getProfile } from '@/domain/records';
import { getRegionHemisphere, type Hemisphere } from '@/domain/specials';

import type { AppState } from '../app-state';

export function selectProfile(state: AppState): Profile {
  return getProfile(state.records);
}

export function selectPoints(state: AppState): number {
  return selectProfile(state).points;
}

export function selectIsPremium(state: AppState): boolean {
  return selectProfile(state).isPremium;
}

export function selectIsOnboardingDone(state: AppState): boolean {
  return selectProfile(state).onboardingDone;
}

export function selectPreferences(state: AppState): Preferences {
  return getPreferences(state.records);
}

export function selectHemisphere(state: AppState): Hemisphere {
  return selectPreferences(state).hemisphere ?? getRegionHemisphere(state.regionCode);
}
