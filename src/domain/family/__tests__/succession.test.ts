import { findSuccessor } from '../succession';

const owner = { userId: 'owner', joinedAt: 1 };

test('the longest-standing other member succeeds', () => {
  const members = [{ userId: 'a', joinedAt: 3 }, owner, { userId: 'b', joinedAt: 2 }];
  expect(findSuccessor(members, 'owner')?.userId).toBe('b');
});

test.each(['ab', 'ba'])('a tie listed in the order %s goes to the lower userId', (userIds) => {
  const members = [...userIds].map((userId) => ({ userId, joinedAt: 2 }));
  expect(findSuccessor(members, 'owner')?.userId).toBe('a');
});

test('a sole member has no successor', () => {
  expect(findSuccessor([owner], 'owner')).toBeNull();
});
