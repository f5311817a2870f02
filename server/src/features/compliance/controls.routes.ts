import {
  auditReportSchema,
  CONSOLE_API,
  countryChangeSchema,
  idParamsSchema,
  memberSearchSchema,
  userSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import type { Api } from '../../platform/http';
import { COMPLIANCE as config } from '../operators/operators.guards';
import { describeLatestAudit, lookUpMember, moveMember } from './controls.service';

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
}
