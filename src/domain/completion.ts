import type { Activity } from './activity';
import type { Pack } from './catalogue';
import { planCurrentActivityRemoval } from './current-activity';
import type { LocalTime } from './local-time';
import { getPackAccess } from './pack-access';
import { getUnlockProgress, POINTS_PER_COMPLETION, type UnlockProgress } from './points';
import type { Completion } from './record-schemas';
import { getProfile, patchProfile, type Records } from './records';
import { deleteRecord, putRecord, type RecordChange } from './tables';

export type CompletionResult = {
  completion: Completion;
  /** The pack that the points counted towards, or null if no pack can be earned. */
  targetPack: Pack | null;
  progress: UnlockProgress;
  isPackUnlocked: boolean;
};

export function createCompletion(id: string, activity: Activity, now: LocalTime): Completion {
  return {
    id,
    activityId: activity.id,
    activityTitle: activity.title,
    course: activity.course,
    completedAt: now.isoTimestamp,
    localDate: now.localDate,
    timeOfDay: now.timeOfDay,
    pointsAwarded: POINTS_PER_COMPLETION,
  };
}

export function sumPoints(completions: Completion[]): number {
  return completions.reduce((total, completion) => total + completion.pointsAwarded, 0);
}

function planUnlock(
  records: Records,
  packs: Pack[],
  unlock: { packId: string; unlockedAt: string; points: number },
): RecordChange[] {
  const { packId, unlockedAt, points } = unlock;
  const { isPremium } = getProfile(records);
  const unlockIndexes = [...records.packStates.values()].map((state) => state.unlockIndex);
  const unlockIndex = Math.max(0, ...unlockIndexes) + 1;
  const packState = { packId, unlockedAt, unlockIndex, wasAlreadyAvailable: isPremium };
  const packStates = new Map(records.packStates).set(packId, packState);
  const { targetPack } = getPackAccess(packs, packStates, isPremium, null);
  // A pack that was hidden during an earlier subscription is about to be announced as new.
  const shouldUnhidePack = !isPremium && records.hiddenPacks.has(packId);
  return [
    putRecord('packStates', packState),
    ...(shouldUnhidePack ? [deleteRecord('hiddenPacks', packId)] : []),
    patchProfile(records, {
      points,
      pointsAtLastUnlock: points,
      nextPackId: targetPack?.id ?? null,
    }),
  ];
}

export function planCompletion(
  records: Records,
  packs: Pack[],
  completion: Completion,
): { changes: RecordChange[]; result: CompletionResult } {
  const profile = getProfile(records);
  const points = profile.points + completion.pointsAwarded;
  const { targetPack } = getPackAccess(
    packs,
    records.packStates,
    profile.isPremium,
    profile.nextPackId,
  );
  const progress = getUnlockProgress({ ...profile, points }, records.packStates.size);
  const isPackUnlocked = targetPack !== null && progress.progressPoints === progress.unlockCost;

  const pointChanges = isPackUnlocked
    ? planUnlock(records, packs, {
        packId: targetPack.id,
        unlockedAt: completion.completedAt,
        points,
      })
    : [patchProfile(records, { points })];
  return {
    changes: [
      putRecord('completions', completion),
      ...pointChanges,
      ...planCurrentActivityRemoval(records, completion.activityId),
    ],
    result: { completion, targetPack, progress, isPackUnlocked },
  };
}

/** Leaves packStates and pointsAtLastUnlock unchanged, so an undo never relocks a pack. */
export function planCompletionUndo(records: Records, completion: Completion): RecordChange[] {
  const points = Math.max(0, getProfile(records).points - completion.pointsAwarded);
  return [deleteRecord('completions', completion.id), patchProfile(records, { points })];
}
