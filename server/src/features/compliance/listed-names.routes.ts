import {
  CONSOLE_API,
  idParamsSchema,
  listedNameSchema,
  newListedNameSchema,
  pageQuerySchema,
  pageSchema,
  reasonedSchema,
} from '@ama/contract';
import type { Api } from '../../platform/http';
import type { Platform } from '../../platform/platform';
import { COMPLIANCE as config } from '../operators/operators.guards';
import { listName, pageListedNames, unlistName } from './listed-names.service';

const NAMES = `${CONSOLE_API}/listed-names`;

export function listedNameRoutes(app: Api, platform: Platform): void {
  app.get(
    NAMES,
    {
      config,
      schema: { querystring: pageQuerySchema, response: { 200: pageSchema(listedNameSchema) } },
    },
    ({ query }) => pageListedNames(platform, query),
  );

  app.post(
    NAMES,
    { config, schema: { body: newListedNameSchema } },
    async ({ operator, body }, reply) => {
      await listName(platform, operator, body.name, body.reason);
      return reply.status(204).send();
    },
  );

  app.post(
    `${NAMES}/:id/removal`,
    { config, schema: { params: idParamsSchema, body: reasonedSchema } },
    async ({ operator, params, body }, reply) => {
      await unlistName(platform, operator, params.id, body.reason);
      return reply.status(204).send();
    },
  );
}
