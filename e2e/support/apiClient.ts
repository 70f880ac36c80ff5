import { type AxiosError, create } from 'axios';

/** Calls the server directly, to arrange data and to check what was stored. A status outside 2xx throws. */
export interface ApiClient {
  get<T>(url: string): Promise<T>;
  post<T>(url: string, body?: object): Promise<T>;
  put<T>(url: string, body: object): Promise<T>;
  patch<T>(url: string, body: object): Promise<T>;
  delete(url: string): Promise<void>;
}

export function createApiClient(baseURL: string, token?: string): ApiClient {
  const client = create({ baseURL, proxy: false, headers: token ? { Authorization: `Bearer ${token}` } : {} });

  async function sendRequest<T>(method: string, url: string, data?: object): Promise<T> {
    const response = await client.request<T>({ method, url, data }).catch((error: AxiosError) => {
      throw new Error(`${method} ${url}: ${error.message} ${JSON.stringify(error.response?.data)}`);
    });
    return response.data;
  }

  return {
    get: (url) => sendRequest('GET', url),
    post: (url, body) => sendRequest('POST', url, body),
    put: (url, body) => sendRequest('PUT', url, body),
    patch: (url, body) => sendRequest('PATCH', url, body),
    delete: (url) => sendRequest('DELETE', url),
  };
}
