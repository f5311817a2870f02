import {
  auditReportSchema,
  CONSOLE_API,
  countryChangeSchema,
  idParamsSchema,
  memberSearchSchema,
  operatorRateChangeSchema,
  operatorRateSchema,
  userSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import type { Api } from '../../platform/http';
import { currentApyBps } from '../interest/interest.service';
import { COMPLIANCE as config } from '../operators/operators.guards';
import { changeRate, describeLatestAudit, lookUpMember, moveMember } from './controls.service';

export function controlRoutes(app: Api, deps: Deps): void {
  app.post(
    `${CONSOLE_API}/members/search`,
    { config, schema: { body: memberSearchSchema, response: { 200: userSchema } } },
    ({ operator, body }) => lookUpMember(deps, operator, body.member),
  );

  app.put(
    `${CONSOLE_API}/members/:id/country`,
    { config, schema: { params: idParamsSchema, body: countryChangeSchema } },
    async ({ operator, params, body }, reply) => {
      await moveMember(deps, operator, params.id, body);
      return reply.status(204).send();
    },
  );

  app.get(
    `${CONSOLE_API}/audit`,
    { config, schema: { response: { 200: auditReportSchema.nullable() } } },
    () => describeLatestAudit(deps),
  );

  app.get(
    `${CONSOLE_API}/interest`,
    { config, schema: { response: { 200: operatorRateSchema } } },
    async () => ({
      apyBps: await currentApyBps(deps),
    }),
  );

  app.put(
    `${CONSOLE_API}/interest`,
    { config, schema: { body: operatorRateChangeSchema } },
    async ({ operator, body }, reply) => {
      await changeRate(deps, operator, body);
      return reply.status(204).send();
    },
  );
}
