import { createTaskQueue } from './task-queue';

test('starts a task only after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  void enqueueTask(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('first');
  });
  await enqueueTask(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('passes a rejection only to the caller of the failed task', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Task failed'))),
    enqueueTask(async () => 1),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
