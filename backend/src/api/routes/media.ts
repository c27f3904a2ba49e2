import { LIMITS } from '@fullspin/contract/limits';
import { uploadedAvatarSchema } from '@fullspin/contract/media';
import { z } from 'zod';

import { createNotFoundError } from '../../core/errors';
import { storeAvatar } from '../../services/profiles/avatars';
import type { RouteRegistrar } from '../types';
import { readUpload } from '../uploads';

const mediaParamsSchema = z.object({
  directory: z.enum(['avatars', 'covers']),
  fileName: z.string().regex(/^[\w-]+\.jpg$/),
});

export const registerMediaRoutes: RouteRegistrar = (server, context) => {
  server.post(
    '/media',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Upload an avatar',
        consumes: ['multipart/form-data'],
        response: { 200: uploadedAvatarSchema },
      },
    },
    async request => {
      const { content } = await readUpload(request, LIMITS.avatarMaxBytes);
      return storeAvatar(context, request.caller.userId, content);
    },
  );

  server.get(
    '/media/:directory/:fileName',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get an avatar or a cover',
        params: mediaParamsSchema,
      },
    },
    async ({ params }, reply) => {
      const content = await context.mediaStorage.readFile(
        `${params.directory}/${params.fileName}`,
      );
      if (!content) {
        throw createNotFoundError('Image');
      }
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(content);
    },
  );
};
