export interface TestLogin {
  userId: string;
  displayName: string;
  email: string;
  password: string;
}

export function createTestLogin(userId: string, displayName: string): TestLogin {
  return { userId, displayName, email: `${userId}@example.com`, password: 'sleep-tight' };
}

export const DEMO_LOGINS = [createTestLogin('mom', 'Mom'), createTestLogin('dad', 'Dad')];
