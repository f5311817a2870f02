create view entries as
  select posting_key, from_type as type, from_owner as owner, -amount_micros as amount_micros, created_at
  from transfers
  union all
  select posting_key, to_type, to_owner, amount_micros, created_at
  from transfers;
--> statement-breakpoint

-- Room on each page keeps a balance's updates from touching the index.
alter table wallets set (fillfactor = 70);
--> statement-breakpoint

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'restrict_violation';
end $$;
--> statement-breakpoint
create trigger append_only before update or delete or truncate on transfers
  for each statement execute function refuse_change();
--> statement-breakpoint

-- Balances follow transfers here and nowhere else. Wallets are taken in id order, so two postings
-- cannot deadlock, and the check on wallets refuses a negative balance.
create function apply_transfers() returns trigger language plpgsql as $$
declare
  change record;
begin
  for change in
    select owner, sum(micros)::bigint as micros
    from (
      select from_owner as owner, -amount_micros as micros from posted where from_type = 'member'
      union all
      select to_owner, amount_micros from posted where to_type = 'member'
    ) sides
    group by owner order by owner
  loop
    update wallets set balance_micros = balance_micros + change.micros where user_id = change.owner;
    if not found then
      raise exception 'transfer names no wallet' using errcode = 'foreign_key_violation';
    end if;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger apply_transfers after insert on transfers referencing new table as posted
  for each statement execute function apply_transfers();
--> statement-breakpoint

create function ledger_post(legs jsonb) returns setof text language plpgsql as $$
begin
  return query
    insert into transfers select * from jsonb_populate_recordset(null::transfers, legs)
    on conflict do nothing
    returning posting_key;
end $$;
--> statement-breakpoint

create function record_transactions(lines jsonb) returns void language plpgsql as $$
begin
  insert into transactions (id, user_id, card_id, kind, direction, counterparty, payee_key,
    amount_micros, fee_micros, status, rail_ref, created_at, completed_at)
  select * from jsonb_to_recordset(lines) as line(id uuid, "userId" uuid, "cardId" uuid, kind text,
    direction text, counterparty jsonb, "payeeKey" text, "amountMicros" bigint, "feeMicros" bigint,
    status text, "railRef" text, "createdAt" timestamptz, "completedAt" timestamptz);
end $$;
--> statement-breakpoint

create function open_wallet() returns trigger language plpgsql as $$
begin
  insert into wallets (user_id) values (new.id);
  return null;
end $$;
--> statement-breakpoint
create trigger open_wallet after insert on users for each row execute function open_wallet();
--> statement-breakpoint

-- Whatever could turn an approval into a refusal raises the wallet's revision. That takes the lock
-- which approve_card takes, so the change comes wholly before an approval or wholly after it.
create function revise_wallet() returns trigger language plpgsql as $$
begin
  update wallets set revision = revision + 1 where user_id = (to_jsonb(new)->>tg_argv[0])::uuid;
  return null;
end $$;
--> statement-breakpoint
create trigger revise_wallet after update of kyc_status, country, city, frozen_at, deleted_at on users
  for each row execute function revise_wallet('id');
--> statement-breakpoint
create trigger revise_wallet after update of revoked_at on device_keys
  for each row execute function revise_wallet('user_id');
--> statement-breakpoint

-- Holds no rule of its own: it writes what the server decided, unless the card or the wallet has
-- been revised since the server read them.
create function approve_card(approval jsonb, legs jsonb, lines jsonb) returns boolean
language plpgsql as $$
declare
  payer_id uuid := approval->>'userId';
  payee_id uuid := approval->>'payeeId';
begin
  perform from wallets where user_id in (payer_id, payee_id) order by user_id for no key update;

  update cards set
    revision = revision + 1,
    status = approval->>'status',
    stage = approval->>'stage',
    proof = approval->'proof',
    decision_id = approval->>'decisionId',
    blocked_by = null,
    blocked_params = null,
    approved_at = (approval->>'approvedAt')::timestamptz,
    changed_at = (approval->>'approvedAt')::timestamptz,
    due_at = (approval->>'dueAt')::timestamptz,
    ended_at = (approval->>'endedAt')::timestamptz
  where id = (approval->>'id')::uuid
    and revision = (approval->>'revision')::int - 1
    and (select revision from wallets where user_id = payer_id) = (approval->>'walletRevision')::int
    and not exists (select from users where id = payee_id and deleted_at is not null);
  if not found then
    return false;
  end if;

  update wallets set revision = revision + 1 where user_id = payer_id;
  perform ledger_post(legs);
  perform record_transactions(lines);
  return true;
end $$;
