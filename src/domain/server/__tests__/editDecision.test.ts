import fc from 'fast-check';

import { buildEvent } from '../../../../test/support/buildEvent';
import type { CareEvent } from '../../events/careEvent';
import { decideEdit } from '../editDecision';

const NOW = Date.UTC(2024, 4, 1);
const original = buildEvent({ type: 'memo', startAt: NOW - 5 });

const editsArbitrary = fc
  .array(fc.record({ updatedAt: fc.integer({ min: NOW - 6, max: NOW }), deleted: fc.boolean() }))
  .map((edits) =>
    edits.map((fields, index) => ({ ...original, ...fields, opId: `edit-${index}` })),
  );

function applyEdits(edits: CareEvent[]): CareEvent | null {
  return edits.reduce<CareEvent | null>(
    (stored, event) => decideEdit({ operation: 'update', event }, stored, NOW).event,
    original,
  );
}

test('the stored version does not depend on the order in which edits arrive', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      expect(applyEdits([...edits].reverse())).toEqual(applyEdits(edits));
    }),
    { seed: 1 },
  );
});

test('replayed edits do not change the stored version', () => {
  fc.assert(
    fc.property(editsArbitrary, fc.nat(5), (edits, replayCount) => {
      expect(applyEdits([...edits, ...edits.slice(0, replayCount)])).toEqual(applyEdits(edits));
    }),
    { seed: 1 },
  );
});
