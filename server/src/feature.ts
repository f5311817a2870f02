import type { FastifyRequest } from 'fastify';
import type { CardKindModule, Deps } from './cards';
import type { Db } from './platform/db';
import type { EventMap } from './platform/events';
import type { Api } from './platform/http';

export interface Sweep {
  name: string;
  /** At most an hour. Work that is due daily checks for itself whether today's is done. */
  everyMs: number;
  /** May overlap with itself on another server, or die halfway: it must be safe to repeat. */
  run(deps: Deps): Promise<unknown>;
}

export interface AuditCheck {
  name: string;
  /** One sentence for each fault, naming records by id. None means that the check passed. */
  run(deps: Deps): Promise<string[]>;
}

/** All that a feature adds to the server. `app.ts` plugs each one in. */
export interface Feature {
  routes?(app: Api, deps: Deps): void | Promise<void>;
  /** By the name that routes give as `config.access`. A guard throws a `Refusal` or admits. */
  guards?: Record<string, (deps: Deps, request: FastifyRequest) => Promise<void>>;
  kinds?: CardKindModule[];
  on?: { [Name in keyof EventMap]?: (deps: Deps, db: Db, event: EventMap[Name]) => Promise<void> };
  sweeps?: Sweep[];
  audits?: AuditCheck[];
  /** Runs once the server is listening. */
  start?(deps: Deps): Promise<void>;
}
