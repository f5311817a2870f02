import { CONSOLE_API, problemSchema, Refusal } from '@ama/contract';
import { create, type AxiosError } from 'axios';

export const api = create({ baseURL: CONSOLE_API, timeout: 30_000 });

api.interceptors.response.use(undefined, (error: AxiosError) => {
  const problem = problemSchema.safeParse(error.response?.data).data;
  throw problem ? new Refusal(problem.code, problem.params) : new Refusal('network_error');
});

export const read = async <Answer>(path: string, params?: object): Promise<Answer> =>
  (await api.get<Answer>(path, { params })).data;
