import {
  createProfileSchema,
  profileSchema,
  updateProfileSchema,
} from '@fullspin/contract/profiles';

import {
  createProfile,
  findProfile,
  updateProfile,
} from '../../services/profiles/ownProfile';
import type { RouteRegistrar } from '../types';

export const registerProfileRoutes: RouteRegistrar = (server, { db }) => {
  server.get(
    '/profile',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get my profile, or null before onboarding',
        response: { 200: profileSchema.nullable() },
      },
    },
    ({ caller }) => findProfile(db, caller.userId),
  );

  server.post(
    '/profile',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Create my profile',
        body: createProfileSchema,
        response: { 200: profileSchema },
      },
    },
    ({ caller, body }) => createProfile(db, caller.userId, body),
  );

  server.patch(
    '/profile',
    {
      schema: {
        summary: 'Edit my profile',
        body: updateProfileSchema,
        response: { 200: profileSchema },
      },
    },
    ({ caller, body }) => updateProfile(db, caller.userId, body),
  );
};
