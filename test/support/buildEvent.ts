import { type CareEvent, createEventContent } from '../../src/domain/events/careEvent';
import { createIdSequence } from './fakeDevice';

const createEventId = createIdSequence('event');

export function buildEvent(
  fields: Pick<CareEvent, 'type' | 'startAt'> & Partial<CareEvent>,
): CareEvent {
  return {
    id: createEventId(),
    babyId: 'baby-1',
    createdBy: 'user-1',
    updatedAt: fields.startAt,
    opId: 'op-1',
    deleted: false,
    ...createEventContent(fields),
  };
}
