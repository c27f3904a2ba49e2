import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ApiServer } from '../types';

/** Validates requests and responses with each route's schemas, compiled ahead of time. */
export const registerSchemaCompilers = (server: ApiServer): void => {
  server.setValidatorCompiler<z.ZodType>(route =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  // The provider's own serializer encodes, which compiled schemas do not accelerate.
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return body => JSON.stringify(compiledSchema.parse(body));
  });
};
