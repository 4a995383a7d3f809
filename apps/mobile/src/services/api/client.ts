import { APP_VERSION_HEADER, UPDATE_NEEDED_HEADER } from '@mendalong/shared/contracts/appVersion';
import { AUTOMATIC_HEADER } from '@mendalong/shared/contracts/audit';
import { errorReplySchema } from '@mendalong/shared/contracts/errors';
import { readStored } from '@mendalong/shared/contracts/stored';
import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { SERVER_TIME_HEADER } from '@mendalong/shared/rules/clockSkew';
import type { Language } from '@mendalong/shared/text/language';
import axios, {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { ZodType } from 'zod';
import type { DeviceServices } from '../deviceServices';
import type { FileToShare } from '../share/share';
import { ApiError } from './apiError';
import { etagToSend, type Tagged } from './replyTag';

const TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 2 * 60_000;
const BYTES_TIMEOUT_MS = 5 * 60_000;
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

const AUTOMATIC = { [AUTOMATIC_HEADER]: 'true' };
const NOT_MODIFIED = 304;

interface UploadWatch {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface Caller {
  identity(): { token: string | null; language: Language };
  onAnswer(serverTime: string, needsUpdate: boolean): void;
  /** `token` is the one that the failed request carried, which may no longer be the current one. */
  onFailure(error: ApiError, token: string | null): void;
}

/** A call that uses its reply passes the reply's schema, and fails if the reply has another shape. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    private readonly device: Pick<DeviceServices, 'apiUrl' | 'appVersion'>,
    private readonly caller: Caller
  ) {
    this.http = axios.create({ baseURL: device.apiUrl, timeout: TIMEOUT_MS, validateStatus: null });
  }

  get<Reply>(url: string, schema: ZodType<Reply>): Promise<Reply> {
    return this.request({ method: 'GET', url }, schema);
  }

  /** For what the app fetches by itself, which counts neither as viewed nor as use of the sign-in. */
  getAutomatically<Reply>(url: string, schema: ZodType<Reply>): Promise<Reply> {
    return this.request({ method: 'GET', url, headers: AUTOMATIC }, schema);
  }

  /** Gives `held` back if the server says that it is unchanged, and so sends no body. */
  async getLatest<Reply>(
    url: string,
    schema: ZodType<Reply>,
    { held, isAutomatic }: { held: Tagged<Reply> | undefined; isAutomatic: boolean }
  ): Promise<Tagged<Reply>> {
    const reader = {
      appVersion: this.device.appVersion,
      language: this.caller.identity().language,
    };
    const { status, data, headers } = await this.send({
      method: 'GET',
      url,
      headers: { ...(isAutomatic && AUTOMATIC), 'If-None-Match': etagToSend(held?.tag, reader) },
    });
    if (held && status === NOT_MODIFIED) return held;

    const etag: unknown = headers.etag;
    const tag = typeof etag === 'string' ? { ...reader, etag } : undefined;
    return { reply: readStored(schema, data), tag };
  }

  post<Reply = void>(
    url: string,
    data: object = {},
    schema?: ZodType<Reply>
  ): Promise<NoInfer<Reply>> {
    return this.request({ method: 'POST', url, data }, schema);
  }

  /** Posts with the token of a sign-in that this phone has already left. */
  postAs(token: string, url: string): Promise<void> {
    return this.request({ method: 'POST', url, data: {} }, undefined, token);
  }

  put<Reply = void>(url: string, data: object, schema?: ZodType<Reply>): Promise<NoInfer<Reply>> {
    return this.request({ method: 'PUT', url, data }, schema);
  }

  /** For a small file that is in memory. */
  putBytes(url: string, bytes: Uint8Array, signal: AbortSignal): Promise<void> {
    return this.request({
      method: 'PUT',
      url,
      // axios sends the whole of an array's buffer, which may hold more than the array.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': UPLOAD_CONTENT_TYPE },
      timeout: BYTES_TIMEOUT_MS,
      signal,
    });
  }

  /** `body` comes from a picked document. */
  upload<Reply>(
    url: string,
    body: object,
    schema: ZodType<Reply>,
    { signal, onProgress }: UploadWatch
  ): Promise<Reply> {
    const config: AxiosRequestConfig = {
      method: 'POST',
      url,
      data: body,
      // Left to itself, axios would send a phone's reference to a file as JSON.
      transformRequest(file: object, headers) {
        headers.setContentType(UPLOAD_CONTENT_TYPE);
        return file;
      },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    };
    return this.request(config, schema);
  }

  delete<Reply = void>(url: string, schema?: ZodType<Reply>): Promise<NoInfer<Reply>> {
    return this.request({ method: 'DELETE', url }, schema);
  }

  download(url: string): Promise<ArrayBuffer> {
    return this.request({
      method: 'GET',
      url,
      responseType: 'arraybuffer',
      // A refusal arrives as bytes too.
      transformResponse: (bytes: ArrayBuffer, headers): unknown =>
        String(headers['content-type']).startsWith('application/json')
          ? JSON.parse(new TextDecoder().decode(new Uint8Array(bytes)))
          : bytes,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
  }

  /** Straight to the disk, so that no size of file is too large for the phone's memory. */
  async downloadTo(file: FileToShare, url: string): Promise<void> {
    const { token } = this.caller.identity();
    const { uri, headers } = this.addressOf(url);
    const reply = await file.download({ uri, headers: { ...headers, ...this.appHeaders() } });
    if (reply && this.noteAnswer(reply.headers) && reply.status === 200) return;

    const isJson = String(reply?.headers['content-type']).startsWith('application/json');
    const error = errorFrom(isJson && reply?.body ? JSON.parse(reply.body) : null);
    this.caller.onFailure(error, token);
    throw error;
  }

  /** For the phone's own player and downloader, which make their requests themselves. */
  addressOf(url: string): { uri: string; headers: Record<string, string> } {
    const { token } = this.caller.identity();
    return { uri: this.http.getUri({ url }), headers: { Authorization: `Bearer ${token}` } };
  }

  private async request<Reply>(
    config: AxiosRequestConfig,
    schema?: ZodType<Reply>,
    token?: string
  ): Promise<Reply> {
    const { data } = await this.send<Reply>(config, token);
    return schema ? readStored(schema, data) : data;
  }

  private async send<Reply>(
    config: AxiosRequestConfig,
    token = this.caller.identity().token
  ): Promise<AxiosResponse<Reply>> {
    const headers = { ...this.appHeaders(), Authorization: token && `Bearer ${token}` };
    const response = await this.http
      .request<Reply>({ ...config, headers: { ...config.headers, ...headers } })
      .catch((error: unknown) => {
        if (isAxiosError(error) && !isCancel(error)) return null;
        throw error;
      });

    if (response && this.noteAnswer(response.headers) && response.status < 400) return response;
    const error = errorFrom(response?.data);
    // A photo that is cut off does not mean that the phone is offline. Coming back online would
    // also send it again at once, and so use up data without a pause.
    const isCutOffFile = error.reply === null && config.data instanceof ArrayBuffer;
    if (!isCutOffFile) this.caller.onFailure(error, token);
    throw error;
  }

  private appHeaders(): Record<string, string> {
    return {
      'Accept-Language': this.caller.identity().language,
      [APP_VERSION_HEADER]: this.device.appVersion,
    };
  }

  /** Returns whether the answer is our server's, and not a proxy's or a hotel's own page. */
  private noteAnswer(headers: Record<string, unknown>): boolean {
    const serverTime = headers[SERVER_TIME_HEADER];
    if (typeof serverTime !== 'string') return false;
    this.caller.onAnswer(serverTime, headers[UPDATE_NEEDED_HEADER] === 'true');
    return true;
  }
}

function errorFrom(body: unknown): ApiError {
  return new ApiError(errorReplySchema.safeParse(body).data ?? null);
}
