import { describeDeletionOutcome } from '../deletionOutcome';
import type { Family } from '../family';

function buildFamily(names: string[]): Family {
  return {
    baby: {
      id: 'mina',
      name: 'Mina',
      birthDate: '2024-01-31',
      sex: null,
      ownerId: names[0],
      createdAt: 0,
    },
    members: names.map((name, index) => ({
      id: `mina_${name}`,
      babyId: 'mina',
      userId: name,
      displayName: name,
      role: index === 0 ? 'owner' : 'member',
      joinedAt: index,
    })),
  };
}

test('a sole member is told that the baby is deleted', () => {
  expect(describeDeletionOutcome(buildFamily(['Mom']), 'Mom')).toMatch('deleted within 30 days');
});

test('an owner is told who succeeds them', () => {
  expect(describeDeletionOutcome(buildFamily(['Mom', 'Dad', 'Nana']), 'Mom')).toMatch(
    'Dad becomes the owner',
  );
});

test('a member is told only that the records stay', () => {
  expect(describeDeletionOutcome(buildFamily(['Mom', 'Dad']), 'Dad')).toBe(
    'Mina’s records stay with the family, without your name.',
  );
});
