import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';
import type { z } from 'zod';
import { ApiProblem, toApiProblem } from './apiProblem';
import { tokensSchema, type Tokens } from './protocol';

const TIMEOUT_MS = 20_000;

export interface TokenHolder {
  read(): Tokens | null;
  write(tokens: Tokens): Promise<void>;
}

/** One account's connection to one server. Failures are `ApiProblem`s. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private refreshing: Promise<void> | null = null;

  constructor(
    defaults: CreateAxiosDefaults,
    private readonly tokens?: TokenHolder,
  ) {
    this.http = axios.create({ timeout: TIMEOUT_MS, ...defaults });
    this.http.interceptors.request.use((config) => {
      const token = tokens?.read()?.token;
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    });
    this.http.interceptors.response.use(undefined, (error: unknown) =>
      Promise.reject(toApiProblem(error)),
    );
  }

  /** Sends a request, renewing an expired session once. `reply` tells our server from a Wi-Fi sign-in page. */
  async request<T>(reply: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const used = this.tokens?.read();
    try {
      return await this.send(reply, config);
    } catch (error) {
      if (!used || !(error instanceof ApiProblem) || !error.needsSignIn) throw error;
      if (this.tokens?.read()?.token === used.token) await this.refresh(used);
      return this.send(reply, config);
    }
  }

  private async send<T>(reply: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const response = await this.http.request<unknown>(config);
    const parsed = reply.safeParse(response.data);
    if (!parsed.success) throw new ApiProblem(null);
    return parsed.data;
  }

  private refresh({ refreshToken }: Tokens): Promise<void> {
    this.refreshing ??= this.send(tokensSchema, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    })
      .then((renewed) => this.tokens?.write(renewed))
      .finally(() => {
        this.refreshing = null;
      });
    return this.refreshing;
  }
}
