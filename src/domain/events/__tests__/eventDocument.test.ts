import { buildEvent } from '../../../../test/support/buildEvent';
import { fromEventDocument, toEventDocument } from '../eventDocument';

const event = buildEvent({ type: 'formula', startAt: Date.UTC(2024, 4, 1), amountMl: 118.28 });
const document = toEventDocument(event, { updatedBy: 'user-2', syncedAt: 1 });

test('an event survives a round trip without gaining server fields', () => {
  expect(fromEventDocument(document)).toEqual(event);
});

test('a later schema version that only adds fields stays readable', () => {
  expect(fromEventDocument({ ...document, schemaVersion: 2, temperatureC: 37 })).toEqual(event);
});

test('a document with an unknown type is unreadable', () => {
  expect(fromEventDocument({ ...document, type: 'temperature' })).toBeNull();
});

test('a missing document is unreadable', () => {
  expect(fromEventDocument(undefined)).toBeNull();
});
