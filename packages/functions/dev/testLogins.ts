import type { Role } from '@fineweight/core/auth/user';
import type { Plan } from '@fineweight/core/membership/plans';

export interface TestLogin {
  uid: string;
  email: string;
  displayName: string;
  role: Role;
  plan: Plan;
}

export const TEST_PASSWORD = 'sample-password';

function createTestLogin(name: string, displayName: string, role: Role, plan: Plan): TestLogin {
  return { uid: `sample-${name}`, email: `${name}@example.com`, displayName, role, plan };
}

export const TEST_LOGINS = {
  free: createTestLogin('free', 'kilo_kate', 'member', 'free'),
  premium: createTestLogin('premium', 'stackpine', 'member', 'premium'),
  dealer: createTestLogin('dealer', 'Harbor Coin', 'dealer', 'premium'),
  admin: createTestLogin('admin', 'Sample moderator', 'admin', 'premium'),
};

/** Further sample members who own listings, posts and dealer profiles. */
export const SAMPLE_MEMBERS = {
  barHound: createTestLogin('barhound', 'bar_hound', 'member', 'premium'),
  sovereignFan: createTestLogin('sovereignfan', 'sovereign_fan', 'member', 'premium'),
  tubeFiller: createTestLogin('tubefiller', 'tube_filler', 'member', 'free'),
  northAssay: createTestLogin('northassay', 'North Assay Metals', 'dealer', 'premium'),
  oldMill: createTestLogin('oldmill', 'Old Mill Bullion', 'dealer', 'premium'),
};
