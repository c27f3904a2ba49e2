import { request } from 'node:http';

import { onTestFinished } from 'vitest';

import { createClientAddress } from '../../support/isolatedApi';

export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
export const MULTIPART_START =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n';

/** `body` is sent as it is if it is a Buffer or FormData, and otherwise as JSON. */
const sendRequest = async (url, { method, accessToken, body, headers }) => {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: {
      'x-forwarded-for': createClientAddress(),
      ...(!isForm && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
    body: isForm || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(content) : content,
  };
};

/** Has the interface of the in-process test client, so that the same factories work over HTTP. */
export const createHttpClient = (apiUrl, accessToken) =>
  Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(method => [
      method,
      (path, body, headers) =>
        sendRequest(apiUrl + path, { method, accessToken, body, headers }),
    ]),
  );

export const buildFileForm = (content, fileName = 'upload') => {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
};

/** Starts a POST whose body the test writes, and may leave unfinished. */
export const openPost = (url, { accessToken }, contentType) => {
  const post = request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': contentType,
    },
  });
  onTestFinished(() => {
    post.destroy();
  });
  return post;
};
