import { createFakeClock } from '../support/fakeDevice';
import { createFakeEventServer } from '../support/fakeEventServer';
import { describeServerContract } from './serverContract';
import { BABY_ID } from './support/testDevice';

describeServerContract(async () => {
  const { database, connect } = createFakeEventServer({ ...createFakeClock(0), getTime: Date.now });
  const [owner, member, nonMember] = ['owner', 'member', 'nonMember'].map((userId) => ({
    userId,
    ...connect(userId),
  }));
  database.removeMember(BABY_ID, nonMember.userId);
  return { babyId: BABY_ID, owner, member, nonMember };
});
