import { Refusal, type ConsoleMode, type Operator, type OperatorSignIn } from '@ama/contract';
import { api, read } from './api';

export const fetchMode = (): Promise<ConsoleMode> => read('/mode');

export const fetchOperator = (): Promise<Operator | null> =>
  read<Operator>('/session').catch((error: unknown) => {
    if (error instanceof Refusal && error.code === 'unauthenticated') return null;
    throw error;
  });

export const signIn = async (attempt: OperatorSignIn): Promise<Operator> =>
  (await api.post<Operator>('/session', attempt)).data;

export const signOut = (): Promise<unknown> => api.delete('/session');
