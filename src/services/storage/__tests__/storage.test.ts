import * as v from 'valibot';

import { createTestStorage } from '../../../../test/support/fakeDevice';
import { openPersistedStore } from '../persistedStore';

const COUNTER = { key: 'counter', schema: v.number(), defaultState: 0 };

test('a reopened store has the stored state', async () => {
  const { storage } = createTestStorage();
  await (await openPersistedStore(storage, COUNTER)).update(() => 7);
  expect((await openPersistedStore(storage, COUNTER)).getState()).toBe(7);
});

test('concurrent updates apply one after another', async () => {
  const store = await openPersistedStore(createTestStorage().storage, COUNTER);
  await Promise.all([store.update((count) => count + 1), store.update((count) => count * 10)]);
  expect(store.getState()).toBe(10);
});

test('an update on full storage is reported and leaves the state unchanged', async () => {
  const { storage, keyValueStorage, problems } = createTestStorage();
  const store = await openPersistedStore(storage, COUNTER);
  keyValueStorage.isFull = true;

  await expect(store.update(() => 1)).rejects.toThrow('storage is full');
  expect(store.getState()).toBe(0);
  expect(problems).toEqual(['full']);
});

test.each(['{"version":1,"da', '{"version":1,"data":"text"}', '{"version":2,"data":3}'])(
  'the damaged value %s is reported and survives a later write',
  async (damagedText) => {
    const { storage, keyValueStorage, problems } = createTestStorage();
    keyValueStorage.items.set('hushwren/counter', damagedText);

    await (await openPersistedStore(storage, COUNTER)).update(() => 1);

    expect(problems).toEqual(['damaged']);
    expect([...keyValueStorage.items.values()]).toContain(damagedText);
  },
);

test('destroying a scope leaves a scope with a longer name intact', async () => {
  const { storage } = createTestStorage();
  await storage.createScope('user').write('key', 1);
  await storage.createScope('user-2').write('key', 2);
  await storage.createScope('user').destroy();
  expect(await storage.listKeys()).toEqual(['user-2/key']);
});

test('a child of a destroyed scope rejects writes', async () => {
  const parent = createTestStorage().storage.createScope('user');
  const child = parent.createScope('baby');
  await parent.destroy();
  await expect(child.write('key', 1)).rejects.toThrow('destroyed');
});
