import { problemSchema, Refusal, SECOND_MS } from '@ama/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { signOut, useSessionStore } from '@/store/session.store';
import { currentLanguage } from './i18n';
import { newRequestId } from './request-id';
import { serverUrl } from './server-url';

const client = create({ timeout: 20 * SECOND_MS });

function refusalFrom(error: unknown): Refusal {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new Refusal('network_error');
  const problem = problemSchema.safeParse(response.data).data;
  return new Refusal(problem?.code ?? 'internal_error', problem?.params);
}

async function call<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { session } = useSessionStore.getState();
  const headers = {
    'Accept-Language': currentLanguage(),
    Authorization: session?.token && `Bearer ${session.token}`,
    ...config.headers,
  };
  try {
    return (await client.request<Answer>({ ...config, baseURL: serverUrl(), headers })).data;
  } catch (error) {
    const refusal = refusalFrom(error);
    const isCurrent = session !== null && session === useSessionStore.getState().session;
    if (refusal.code === 'unauthenticated' && isCurrent) await signOut();
    throw refusal;
  }
}

/** A write whose answer is lost is sent once more under the same id, so it happens only once. */
const write =
  (method: string) =>
  async <Answer = void>(
    url: string,
    data?: unknown,
    config?: AxiosRequestConfig,
  ): Promise<Answer> => {
    const headers = { 'Idempotency-Key': newRequestId(), ...config?.headers };
    const attempt = (): Promise<Answer> => call({ ...config, method, url, data, headers });
    return attempt().catch((refusal: Refusal) =>
      refusal.code === 'network_error' ? attempt() : Promise.reject(refusal),
    );
  };

/** The server's REST API. Every failure is thrown as a `Refusal`. */
export const api = {
  get: <Answer>(url: string, params?: object, config?: AxiosRequestConfig): Promise<Answer> =>
    call({ ...config, url, params }),
  post: write('post'),
  put: write('put'),
  patch: write('patch'),
  delete: write('delete'),
};
