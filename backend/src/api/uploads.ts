import type { FastifyRequest } from 'fastify';

import { AppError } from '../core/errors';

export interface Upload {
  fileName: string;
  content: Buffer;
}

/** Buffers the first file of a multipart request, up to `maxBytes`. */
export const readUpload = async (
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> => {
  try {
    const file = await request.file({ limits: { fileSize: maxBytes } });
    if (file) {
      return { fileName: file.filename, content: await file.toBuffer() };
    }
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new AppError(
        'payload_too_large',
        `file must be at most ${maxBytes / 2 ** 20} MB`,
      );
    }
  }
  throw new AppError(
    'invalid_file',
    'The body must be multipart/form-data with a part named file',
  );
};
