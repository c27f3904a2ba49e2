import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

// A captive portal answers 200 with HTML, which must not count as a saved write.
const assertApiResponse = (response: AxiosResponse): AxiosResponse => {
  const contentType = String(response.headers['content-type']);
  if (response.status !== 204 && !contentType.includes('application/json')) {
    throw new AxiosError(
      `Expected application/json, received ${contentType}`,
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return response;
};

export const createHttp = (baseURL: string): AxiosInstance => {
  const http = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(assertApiResponse);
  return http;
};
