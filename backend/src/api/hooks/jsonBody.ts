import type { ApiServer } from '../types';

/** Treats an empty JSON body as absent: many clients send the header on a bodiless PUT or DELETE. */
export const registerJsonBodyParser = (server: ApiServer): void => {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
};
