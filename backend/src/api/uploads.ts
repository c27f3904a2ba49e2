import { buffer } from 'node:stream/consumers';

import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { AppError } from '../core/errors';

export interface Upload {
  fileName: string;
  content: Buffer;
}

/** Returns null as soon as the size limit is passed. `toBuffer` would first wait for the end of the upload. */
const readContent = ({ file }: MultipartFile): Promise<Buffer | null> =>
  new Promise((resolve, reject) => {
    file.once('limit', () => resolve(null));
    // If the body arrived in one chunk, `limit` has already been emitted.
    buffer(file).then(
      content => resolve(file.truncated ? null : content),
      reject,
    );
  });

const throwMalformedBody = (): never => {
  throw new AppError(
    'invalid_file',
    'The body must be multipart/form-data with a part named file',
  );
};

/** Buffers the first file of a multipart request, up to `maxBytes`. */
export const readUpload = async (
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> => {
  const part = await request
    .file({ limits: { fileSize: maxBytes } })
    .catch(throwMalformedBody);
  if (!part) {
    return throwMalformedBody();
  }
  const content = await readContent(part).catch(throwMalformedBody);
  if (!content) {
    throw new AppError(
      'payload_too_large',
      `file must be at most ${maxBytes / 2 ** 20} MB`,
    );
  }
  // Despite its type, `filename` is undefined if the part's header has none.
  return { fileName: part.filename ?? '', content };
};
