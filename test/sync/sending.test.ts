import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { RefusalError } from '../../src/domain/server/refusal';
import {
  BABY_ID,
  buildMemo,
  createTestFamily,
  NOW,
  type TestDevice,
  type TestFamily,
} from './support/testDevice';

let family: TestFamily;
let mom: TestDevice;
let dad: TestDevice;

beforeEach(async () => {
  family = createTestFamily();
  mom = await family.addDevice({ userId: 'mom' });
  dad = await family.addDevice({ userId: 'dad' });
});

describe('saving', () => {
  test('an edit is on disk when it shows as saved', async () => {
    mom.setLink('down');
    await mom.log.saveEvent('a', buildMemo('Saved'));
    await mom.reopen();
    expect(mom.listNotes()).toEqual(['Saved']);
  });

  test('invalid content is rejected and changes nothing', async () => {
    await expect(mom.log.saveEvent('a', buildMemo('Too much', { amountMl: 501 }))).rejects.toThrow(
      'amountMl',
    );
    expect(mom.listNotes()).toEqual([]);
  });

  test('three simultaneous saves of one id make one record', async () => {
    await Promise.all([1, 2, 3].map(() => mom.save('a', buildMemo('Once'))));
    expect(family.listServerEvents()).toMatchObject([{ note: 'Once' }]);
  });

  test('saving a deleted record restores it for everybody', async () => {
    await mom.save('a', buildMemo('Kept'));
    await dad.delete('a');
    await dad.save('a', buildMemo('Kept'));
    expect(mom.log.findEvent('a')).toMatchObject({ note: 'Kept', createdBy: 'mom' });
  });

  test('an acknowledgement does not change the visible list', async () => {
    mom.setLink('down');
    await mom.save('a', buildMemo('Stable'));
    const events = mom.log.recentEvents.getState();
    await mom.reconnect();
    expect(mom.log.recentEvents.getState()).toBe(events);
  });

  test('a record with more pauses than the rules can check is delivered', async () => {
    const pauses = Array.from({ length: 9 }, (_, index) => ({
      startAt: NOW + index * 10,
      endAt: NOW + index * 10 + 5,
    }));
    await mom.save('a', buildMemo('Restless', { type: 'sleep', endAt: NOW + HOUR_MS, pauses }));
    expect(dad.log.findEvent('a')?.pauses).toEqual(pauses);
  });
});

describe('a cut link', () => {
  test('offline edits are replayed in order', async () => {
    const received: unknown[] = [];
    family.database.subscribe(() =>
      received.push(family.listServerEvents().map(({ note }) => note)),
    );
    mom.setLink('down');
    await mom.save('a', buildMemo('First'));
    await mom.save('b', buildMemo('Second'));
    await mom.save('a', buildMemo('Third'));
    await mom.reconnect();
    expect(received).toEqual([['First'], ['First', 'Second'], ['Third', 'Second']]);
  });

  test('a lost acknowledgement causes no error and no second record', async () => {
    mom.setLink('send-only');
    await mom.save('a', buildMemo('Once'));
    expect(dad.listNotes()).toEqual(['Once']);
    await mom.reconnect();
    expect(dad.listNotes()).toEqual(['Once']);
    expect(mom.getStatus()).toMatchObject({ pendingEditCount: 0, refusedEdits: [] });
  });

  test('after minutes offline, delivery takes under ten seconds even without a connectivity report', async () => {
    [mom, dad].forEach((device) => device.setLink('down', { isReported: false }));
    await mom.save('a', buildMemo('Late'));
    await family.clock.advance(6 * MINUTE_MS + 1);
    [mom, dad].forEach((device) => device.setLink('up', { isReported: false }));
    await family.clock.advance(9 * SECOND_MS);
    expect(dad.listNotes()).toEqual(['Late']);
  });

  test('a stalled write reveals an outage that the listener has not noticed', async () => {
    mom.setLink('down', { isReported: false, isSilent: true });
    await mom.save('a', buildMemo('Stalled'));
    await family.clock.advance(20 * SECOND_MS);
    expect(mom.getStatus()).toMatchObject({ connection: 'offline', pendingEditCount: 1 });
  });

  test('a call that hangs in an outage is repeated on reconnecting', async () => {
    await mom.save('a', buildMemo('Original'));
    dad.setLink('down');
    jest.spyOn(dad.client.events, 'applyEdit').mockReturnValueOnce(new Promise(() => {}));
    await dad.save('a', buildMemo('Corrected'));
    await family.clock.advance(5 * SECOND_MS);
    await dad.reconnect();
    expect(mom.listNotes()).toEqual(['Corrected']);
  });

  test('returning to the foreground reconnects at once', async () => {
    dad.setLink('down', { isReported: false, isSilent: true });
    await mom.save('a', buildMemo('Meanwhile'));
    dad.setLink('up', { isReported: false });
    dad.lifecycle.setForeground(true);
    await family.clock.advance(0);
    expect(dad.listNotes()).toEqual(['Meanwhile']);
  });

  test('a wrong report of no connectivity does not block sending', async () => {
    mom.setLink('down');
    mom.setLink('up', { isReported: false });
    await mom.save('a', buildMemo('Sent'));
    await family.clock.advance(9 * SECOND_MS);
    expect(mom.getStatus()).toMatchObject({ connection: 'online', pendingEditCount: 0 });
  });
});

describe('a killed app', () => {
  test.each(['chunk', 'manifest', 'edit-queue'])(
    'keeps one copy of a sent edit when killed before the %s is written',
    async (document) => {
      mom.setLink('down');
      await mom.save('a', buildMemo('Once'));
      mom.freezeBefore((key) => family.listServerEvents().length > 0 && key.includes(document));
      await mom.reconnect();
      await mom.reopen();
      expect(mom.getStatus().pendingEditCount).toBe(1);
      expect(mom.listNotes()).toEqual(['Once']);
      await mom.restart();
      expect(family.listServerEvents()).toHaveLength(1);
      expect(mom.getStatus()).toMatchObject({ pendingEditCount: 0, refusedEdits: [] });
    },
  );

  test('shows a sent edit when it reopens offline', async () => {
    await mom.save('a', buildMemo('Sent'));
    await mom.reopen();
    expect(mom.listNotes()).toEqual(['Sent']);
  });
});

describe('conflicts', () => {
  beforeEach(async () => {
    await mom.save('a', buildMemo('Original'));
    await family.clock.advance(MINUTE_MS);
  });

  const ORDERS = [
    ['creator first', () => [mom, dad]],
    ['creator last', () => [dad, mom]],
  ] as const;

  async function editConcurrently(makeEdits: () => Promise<void>, order: readonly TestDevice[]) {
    order.forEach((device) => device.setLink('down'));
    await makeEdits();
    for (const device of order) await device.reconnect();
    expect(mom.listNotes()).toEqual(dad.listNotes());
    return mom.listNotes();
  }

  test.each(ORDERS)('tied edits have one winner, %s', async (_, getOrder) => {
    const notes = await editConcurrently(async () => {
      await mom.save('a', buildMemo('Mom'));
      await dad.save('a', buildMemo('Dad'));
    }, getOrder());
    expect(notes).toEqual(['Dad']);
  });

  test.each(ORDERS)('a later edit wins against a delete, %s', async (_, getOrder) => {
    const notes = await editConcurrently(async () => {
      await dad.delete('a');
      await family.clock.advance(SECOND_MS);
      await mom.save('a', buildMemo('Edited'));
    }, getOrder());
    expect(notes).toEqual(['Edited']);
  });

  test.each(ORDERS)('a later delete wins against an edit, %s', async (_, getOrder) => {
    const notes = await editConcurrently(async () => {
      await mom.save('a', buildMemo('Edited'));
      await family.clock.advance(SECOND_MS);
      await dad.delete('a');
    }, getOrder());
    expect(notes).toEqual([]);
  });

  test('a replayed edit does not undo a later one', async () => {
    mom.setLink('send-only');
    await mom.save('a', buildMemo('Replayed'));
    await dad.save('a', buildMemo('Later'));
    await mom.reconnect();
    expect([mom.listNotes(), dad.listNotes()]).toEqual([['Later'], ['Later']]);
  });
});

describe('a wrong clock', () => {
  test.each([90 * SECOND_MS, DAY_MS, -DAY_MS, -NOW])(
    'a record syncs with a skew of %i ms',
    async (clockSkewMs) => {
      const device = await family.addDevice({ clockSkewMs });
      await device.save('a', buildMemo('Synced'));
      expect(dad.listNotes()).toEqual(['Synced']);
    },
  );

  test('an edit from a clock a day slow replaces the version that it saw', async () => {
    await mom.save('a', buildMemo('Original'));
    dad.settings.clockSkewMs = -DAY_MS;
    await dad.save('a', buildMemo('Corrected'));
    expect(mom.listNotes()).toEqual(['Corrected']);
  });

  test('once corrected by server time, a clock a day fast does not win against a later edit', async () => {
    mom.settings.clockSkewMs = DAY_MS;
    await mom.save('a', buildMemo('Original'));
    mom.setLink('down');
    await mom.save('a', buildMemo('Earlier'));
    await family.clock.advance(MINUTE_MS);
    await dad.save('a', buildMemo('Later'));
    await mom.reconnect();
    expect(mom.listNotes()).toEqual(['Later']);
  });

  test('after a fast clock is set right, its edit wins against an earlier one', async () => {
    mom.settings.clockSkewMs = DAY_MS;
    await mom.save('a', buildMemo('Original'));
    mom.settings.clockSkewMs = 0;
    mom.setLink('down');
    await family.clock.advance(MINUTE_MS);
    await dad.save('a', buildMemo('Earlier'));
    await family.clock.advance(MINUTE_MS);
    await mom.save('a', buildMemo('Later'));
    await mom.reconnect();
    expect(dad.listNotes()).toEqual(['Later']);
  });
});

describe('undoing a deletion that has synced', () => {
  test('restores the record for the family, with its original author', async () => {
    await mom.save('a', buildMemo('Restored'));
    await dad.delete('a');
    await dad.save('a', buildMemo('Restored'));
    expect(mom.log.findEvent('a')).toMatchObject({ note: 'Restored', createdBy: 'mom' });
  });
});

describe('accounts', () => {
  test("a night's queue waits for a missing token and is then delivered", async () => {
    mom.client.session.hasToken = false;
    mom.lifecycle.setForeground(true);
    for (let index = 0; index < 8; index++) {
      await mom.save(`feed-${index}`, buildMemo('Night feed'));
      await family.clock.advance(10 * MINUTE_MS);
    }
    expect(mom.getStatus()).toMatchObject({ pendingEditCount: 8, refusedEdits: [] });
    mom.client.session.hasToken = true;
    await family.clock.advance(MINUTE_MS);
    expect(dad.listNotes()).toHaveLength(8);
  });

  test('a second account neither sees nor sends the queue, which the first sends on its return', async () => {
    mom.setLink('down');
    await mom.save('a', buildMemo('Private'));
    mom.kill();
    mom.settings.userId = 'guest';
    await mom.restart();
    await mom.reconnect();
    expect([mom.listNotes(), dad.listNotes()]).toEqual([[], []]);
    mom.settings.userId = 'mom';
    await mom.restart();
    expect(dad.log.findEvent('a')).toMatchObject({ note: 'Private', createdBy: 'mom' });
  });

  test('a save that races with sign-out rejects instead of appearing to succeed', async () => {
    const save = mom.log.saveEvent('a', buildMemo('Late'));
    mom.log.dispose();
    await expect(save).rejects.toThrow('disposed');
  });

  test('a disposed log writes nothing when its last write is acknowledged', async () => {
    mom.setLink('down');
    await mom.save('a', buildMemo('In flight'));
    mom.log.dispose();
    mom.disk.writtenKeys.length = 0;
    mom.client.link.setState('up');
    mom.client.link.reset();
    await family.clock.advance(MINUTE_MS);
    expect(dad.listNotes()).toEqual(['In flight']);
    expect(mom.disk.writtenKeys).toEqual([]);
  });
});

describe('refusals', () => {
  async function refuseEdit() {
    dad.setLink('down');
    await dad.save('a', buildMemo('Refused'));
    family.database.removeMember(BABY_ID, 'dad');
    await dad.reconnect();
  }

  test('the offline edit of a removed member is dropped with its reason', async () => {
    await refuseEdit();
    expect(dad.getStatus()).toMatchObject({
      pendingEditCount: 0,
      refusedEdits: [{ reason: 'not-member', event: { note: 'Refused' } }],
    });
    expect([mom.listNotes(), dad.listNotes()]).toEqual([[], []]);
  });

  test('a refusal survives a restart until it is dismissed', async () => {
    await refuseEdit();
    await dad.restart();
    expect(dad.getStatus().refusedEdits).toHaveLength(1);
    await dad.log.dismissRefusal('a');
    await dad.restart();
    expect(dad.getStatus().refusedEdits).toEqual([]);
  });

  test('a member who is removed while listening receives nothing more', async () => {
    family.database.removeMember(BABY_ID, 'dad');
    await mom.save('a', buildMemo('Family only'));
    await family.clock.advance(5 * MINUTE_MS);
    expect(dad.listNotes()).toEqual([]);
  });

  test('an edit that the server finds invalid does not block the next one', async () => {
    await mom.save('a', buildMemo('Original'));
    jest
      .spyOn(dad.client.events, 'applyEdit')
      .mockRejectedValueOnce(new RefusalError('invalid-request'));
    await Promise.all([dad.save('a', buildMemo('Invalid')), dad.save('b', buildMemo('Next'))]);
    expect(dad.listNotes()).toEqual(['Original', 'Next']);
    expect(dad.getStatus()).toMatchObject({
      pendingEditCount: 0,
      refusedEdits: [{ reason: 'invalid' }],
    });
  });
});
