import type { Database } from '@fullspin/backend/db/database';
import { storePassword } from '@fullspin/backend/services/auth/credentials';
import { findOrCreateAccount } from '@fullspin/backend/services/auth/signIn';
import {
  createProfile,
  updateProfile,
} from '@fullspin/backend/services/profiles/ownProfile';

import { getSampleEmail, SAMPLE_PASSWORD } from './logins';
import { SAMPLE_MEMBERS, type SampleMember } from './members';
import { getDateDaysAgo } from './timeline';
import type { Sample } from './types';

const createMember = async (
  db: Database,
  member: SampleMember,
): Promise<string> => {
  const { handle, bio, isPrivate, role = 'user', status = 'active' } = member;
  const userId = await findOrCreateAccount(db, getSampleEmail(handle));
  await storePassword(db, userId, SAMPLE_PASSWORD);
  await createProfile(db, userId, member);
  await updateProfile(db, userId, { bio, isPrivate });
  await db
    .updateTable('profiles')
    .set({
      role,
      status,
      created_at: getDateDaysAgo(member.diaryDays + 1).toISOString(),
    })
    .where('id', '=', userId)
    .execute();
  return userId;
};

export const createMembers = async (
  db: Database,
): Promise<Sample['userIds']> => {
  const userIds = {} as Sample['userIds'];
  for (const member of SAMPLE_MEMBERS) {
    userIds[member.handle] = await createMember(db, member);
  }
  return userIds;
};
