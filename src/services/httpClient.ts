import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** `createStore` adds the session's bearer header to the returned client. */
export function createHttpClient(baseURL: string): AxiosInstance {
  return axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
}

export function createAuthorizationHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}
