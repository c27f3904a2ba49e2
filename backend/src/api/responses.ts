import { z } from 'zod';

export const NO_CONTENT_RESPONSE = {
  204: z.undefined().describe('No content'),
};
