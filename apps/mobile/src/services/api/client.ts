import { errorReplySchema } from '@mendalong/shared/contracts/errors';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import type { Language } from '@mendalong/shared/text/language';
import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;

interface Caller {
  identity(): { token: string | null; language: Language };
  onAnswer(serverTime: string): void;
  /** `token` is the one that the failed request carried, which may no longer be the current one. */
  onFailure(error: ApiError, token: string | null): void;
}

export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    baseURL: string,
    private readonly caller: Caller
  ) {
    this.http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  }

  get<Reply>(url: string): Promise<Reply> {
    return this.request({ method: 'GET', url });
  }

  post<Reply = void>(url: string, data: object = {}): Promise<Reply> {
    return this.request({ method: 'POST', url, data });
  }

  put<Reply = void>(url: string, data: object): Promise<Reply> {
    return this.request({ method: 'PUT', url, data });
  }

  delete(url: string): Promise<void> {
    return this.request({ method: 'DELETE', url });
  }

  /** For the phone's own player and downloader, which make their requests themselves. */
  addressOf(url: string): { uri: string; headers: Record<string, string> } {
    const { token } = this.caller.identity();
    return { uri: this.http.getUri({ url }), headers: { Authorization: `Bearer ${token}` } };
  }

  private async request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const { token, language } = this.caller.identity();
    const headers = { 'Accept-Language': language, Authorization: token && `Bearer ${token}` };
    const response = await this.http
      .request<Reply>({ ...config, headers })
      .catch((error: unknown) => {
        if (isAxiosError(error)) return null;
        throw error;
      });

    const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
    if (response && typeof serverTime === 'string') {
      this.caller.onAnswer(serverTime);
      if (response.status < 400) return response.data;
    }
    const error = new ApiError(errorReplySchema.safeParse(response?.data).data ?? null);
    this.caller.onFailure(error, token);
    throw error;
  }
}
