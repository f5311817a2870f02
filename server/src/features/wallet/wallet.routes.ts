import { allowanceSchema, walletSchema } from '@ama/contract';
import type { Deps } from '../../cards';
import { MEMBER, type Api } from '../../platform/http';
import { getAllowance, getWallet } from './wallet.service';

export function walletRoutes(app: Api, deps: Deps): void {
  app.get('/wallet', { config: MEMBER, schema: { response: { 200: walletSchema } } }, (request) =>
    getWallet(deps, request.session.userId),
  );

  app.get(
    '/wallet/allowance',
    { config: MEMBER, schema: { response: { 200: allowanceSchema } } },
    (request) => getAllowance(deps, request.session.userId),
  );
}
