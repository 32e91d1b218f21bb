import * as fc from 'fast-check';

import { loadCatalogue } from '@/catalogue/load-catalogue';
import { sumPoints } from '@/domain/completion';
import { hideActivity } from '@/state/actions/activity-actions';
import { completeActivity, undoCompletion } from '@/state/actions/completion-actions';
import { setTargetPack } from '@/state/actions/pack-actions';
import { pickRandomActivity } from '@/state/actions/pick-actions';
import { purchasePremium } from '@/state/actions/premium-actions';
import { selectVisibleActivities } from '@/state/selectors/activity-selectors';
import { selectPackAccess } from '@/state/selectors/pack-selectors';
import { selectProfile } from '@/state/selectors/profile-selectors';

import { YEARLY_PRODUCT_ID } from '../../dev/fakes/fake-billing';
import { getIds } from '../support/factories';
import { launchApp, moveToForeground, restartApp } from '../support/launch-app';
import {
  createBackupText,
  expectMemoryToEqualDisk,
  restoreBackupText,
} from '../support/stored-data';

const { packs } = loadCatalogue();

/** The app, and the expected facts, which are tracked independently of its records. */
async function createModel() {
  return {
    app: await launchApp(),
    isPremium: false,
    completionIds: [] as string[],
    earnedPackIds: [] as string[],
    hiddenIds: [] as string[],
    pickCountsByDate: new Map<string, number>(),
  };
}

type Model = Awaited<ReturnType<typeof createModel>>;

function selectItem<Item>(items: Item[], randomInteger: number) {
  return items[randomInteger % items.length]!;
}

const COMMANDS = {
  // Completes several at once, so that a short sequence reaches the free limit.
  async completeActivities({ app, completionIds, earnedPackIds, isPremium }, randomInteger) {
    const activity = selectItem(app.selectState(selectVisibleActivities), randomInteger);
    for (let count = 0; count <= randomInteger % 15; count += 1) {
      const result = (await completeActivity(app, activity))!;
      completionIds.push(result.completion.id);
      if (!result.isPackUnlocked) continue;
      earnedPackIds.push(result.targetPack!.id);
      expect(isPremium || earnedPackIds.length <= 3).toBe(true);
    }
  },
  async undoCompletion({ app, completionIds }, randomInteger) {
    const [completionId = 'unknown'] = completionIds.splice(
      randomInteger % completionIds.length,
      1,
    );
    await undoCompletion(app, completionId);
  },
  async pickActivities({ app, isPremium, pickCountsByDate, hiddenIds }, randomInteger) {
    const localDate = app.services.device.getCurrentTime().toISODate();
    for (let count = 0; count <= randomInteger % 6; count += 1) {
      const pickCount = pickCountsByDate.get(localDate) ?? 0;
      const isAllowed = isPremium || pickCount < 5;
      expect(await pickRandomActivity(app, null)).toBe(isAllowed ? 'picked' : 'limit-reached');
      if (!isAllowed) return;
      pickCountsByDate.set(localDate, pickCount + 1);
      expect(hiddenIds).not.toContain(app.getState().latestPick!.activityId);
    }
  },
  async hideActivity({ app, hiddenIds }, randomInteger) {
    const { id } = selectItem(app.selectState(selectVisibleActivities), randomInteger);
    hiddenIds.push(id);
    await hideActivity(app, id);
  },
  async setTargetPack({ app }, randomInteger) {
    await setTargetPack(app, selectItem(packs, randomInteger).id);
  },
  async purchasePremium(model) {
    model.isPremium = true;
    await purchasePremium(model.app, YEARLY_PRODUCT_ID);
  },
  async expireSubscription(model) {
    model.isPremium = false;
    await model.app.services.billing.expireSubscription();
    await moveToForeground(model.app);
  },
  async changeClock({ app }, randomInteger) {
    app.services.device.advanceTime({ hours: (randomInteger % 61) - 30 });
  },
  async restartApp(model) {
    model.app = await restartApp(model.app);
  },
} satisfies Record<string, (model: Model, randomInteger: number) => Promise<void>>;

const commandName = fc.constantFrom(...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[]));
const commandSequence = fc.array(fc.tuple(commandName, fc.nat(1000)), {
  maxLength: 50,
  size: 'max',
});

async function expectInvariants({ app, isPremium, completionIds, earnedPackIds }: Model) {
  const completions = await app.database!.readAllCompletions();
  expect(getIds(completions).sort()).toEqual([...completionIds].sort());
  expect(app.selectState(selectProfile)).toMatchObject({
    points: sumPoints(completions),
    isPremium,
  });
  expect(new Set(app.getState().records.packStates.keys())).toEqual(new Set(earnedPackIds));
  expect(app.selectState(selectPackAccess).availablePackIds).toEqual(
    new Set(isPremium ? getIds(packs) : earnedPackIds.slice(0, 3)),
  );
  expectMemoryToEqualDisk(app);
}

/** Every record except the Premium status and the tables that belong to the device. */
async function readPortableRecords(app: Model['app']) {
  const { profile, pickUsage, catalogueMeta, ...tables } = app.getState().records;
  const { isPremium, premiumCheckedAt, ...profileFields } = app.selectState(selectProfile);
  return { ...tables, profileFields, completions: await app.database!.readAllCompletions() };
}

test('every step of a random sequence keeps the rules', async () => {
  const property = fc.asyncProperty(commandSequence, async (commands) => {
    const model = await createModel();
    for (const [name, randomInteger] of commands) {
      await COMMANDS[name](model, randomInteger);
      await expectInvariants(model);
    }
    model.app.stopApp();
  });

  await fc.assert(property, { numRuns: 30 });
});

test('a backup after a random sequence restores every portable record', async () => {
  const property = fc.asyncProperty(commandSequence, async (commands) => {
    const model = await createModel();
    for (const [name, randomInteger] of commands) await COMMANDS[name](model, randomInteger);
    const restoredApp = await launchApp({ isOnboardingDone: false });

    await restoreBackupText(restoredApp, await createBackupText(model.app));

    expect(await readPortableRecords(restoredApp)).toEqual(await readPortableRecords(model.app));
  });

  await fc.assert(property, { numRuns: 15 });
});
