import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@fullspin/contract/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import manifest from '../../../package.json' with { type: 'json' };
import type { ApiServer } from '../types';
import type { AccessLevel } from './access';

const BEARER = { bearer: [] };
const SECURITY_REQUIREMENTS: Record<AccessLevel, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, BEARER],
  account: [BEARER],
  member: [BEARER],
  moderator: [BEARER],
};

// An upload is streamed, so its route has no body schema to validate it.
const uploadBodySchema = z.object({ file: z.file() });

/** Collects every route that is registered afterwards into the OpenAPI document. */
export const registerOpenApi = async (server: ApiServer): Promise<void> => {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fullspin API', version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: operation =>
      jsonSchemaTransform({
        ...operation,
        schema: {
          ...operation.schema,
          ...(operation.schema?.consumes && { body: uploadBodySchema }),
          security:
            SECURITY_REQUIREMENTS[operation.route.config?.access ?? 'member'],
          response: {
            ...(operation.schema?.response as object),
            default: errorResponseSchema,
          },
        },
      }),
  });
};
