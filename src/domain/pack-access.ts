import type { Pack } from './catalogue';
import type { Records } from './records';

export const FREE_PACK_LIMIT = 3;

export type PackStatus = 'unlocked' | 'target' | 'locked' | 'premium-only';

export type PackAccess = {
  /** Packs whose activities the user may see. */
  availablePackIds: ReadonlySet<string>;
  /** Packs that points can still earn, in pack order. */
  earnablePacks: Pack[];
  targetPack: Pack | null;
};

function getEarnedPacks(packs: Pack[], packStates: Records['packStates']): Pack[] {
  return [...packStates.values()]
    .sort((first, second) => first.unlockIndex - second.unlockIndex)
    .flatMap(({ packId }) => packs.filter((pack) => pack.id === packId));
}

/**
 * If nextPackId is not earnable, the target is the first earnable pack after the latest earned
 * one, wrapping round. That covers a new profile, an unlock, a new subscription and an unknown id.
 */
export function getPackAccess(
  packs: Pack[],
  packStates: Records['packStates'],
  isPremium: boolean,
  nextPackId: string | null,
): PackAccess {
  const earnedPacks = getEarnedPacks(packs, packStates);
  const freePacks = earnedPacks.filter((pack) => !pack.premiumOnly).slice(0, FREE_PACK_LIMIT);
  const isBelowFreeLimit = freePacks.length < FREE_PACK_LIMIT;

  const availablePacks = packs.filter(
    (pack) => isPremium || pack.isCore || freePacks.includes(pack),
  );
  const earnablePacks = packs
    .filter((pack) => !pack.isCore && !packStates.has(pack.id))
    .filter((pack) => isPremium || (isBelowFreeLimit && !pack.premiumOnly));

  const latestOrder = earnedPacks.at(-1)?.order ?? 0;
  const targetPack =
    earnablePacks.find((pack) => pack.id === nextPackId) ??
    earnablePacks.find((pack) => pack.order > latestOrder) ??
    earnablePacks[0] ??
    null;

  return {
    availablePackIds: new Set(availablePacks.map((pack) => pack.id)),
    earnablePacks,
    targetPack,
  };
}

export function getPackStatus(access: PackAccess, pack: Pack): PackStatus {
  if (access.targetPack === pack) return 'target';
  if (access.availablePackIds.has(pack.id)) return 'unlocked';
  return access.earnablePacks.includes(pack) ? 'locked' : 'premium-only';
}
