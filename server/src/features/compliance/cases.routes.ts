import {
  caseDecisionSchema,
  casePhotoParamsSchema,
  caseQuerySchema,
  caseSchema,
  CONSOLE_API,
  idParamsSchema,
  openCountsSchema,
  pageSchema,
} from '@ama/contract';
import type { Deps } from '../../cards';
import type { Api } from '../../platform/http';
import { COMPLIANCE as config } from '../operators/operators.guards';
import { countCases, decideCase, listCases, readCasePhoto } from './cases.service';

const CASES = `${CONSOLE_API}/cases`;

export function caseRoutes(app: Api, deps: Deps): void {
  app.get(
    CASES,
    { config, schema: { querystring: caseQuerySchema, response: { 200: pageSchema(caseSchema) } } },
    ({ query }) => listCases(deps, query),
  );

  app.get(`${CASES}/counts`, { config, schema: { response: { 200: openCountsSchema } } }, () =>
    countCases(deps),
  );

  app.get(
    `${CASES}/:id/photos/:photo`,
    { config, schema: { params: casePhotoParamsSchema } },
    async ({ operator, params }, reply) => {
      const jpeg = await readCasePhoto(deps, operator, params.id, params.photo);
      return reply.type('image/jpeg').send(jpeg);
    },
  );

  app.post(
    `${CASES}/:id/decision`,
    { config, schema: { params: idParamsSchema, body: caseDecisionSchema } },
    async ({ operator, params, body }, reply) => {
      await decideCase(deps, operator, params.id, body);
      return reply.status(204).send();
    },
  );
}
