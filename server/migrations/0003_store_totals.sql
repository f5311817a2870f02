ALTER TABLE "stores" ADD COLUMN "delivered_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
update stores set delivered_cents = (
  select coalesce(sum(price_cents + shipping_cents), 0) from store_orders
  where store_id = stores.id and status = 'delivered');
--> statement-breakpoint
-- An SMS code used to open a full session on any account with no key.
update sessions set is_restricted = true
where device_id is null and not can_enrol and exists (
  select from users where users.id = sessions.user_id and (
    kyc_status = 'verified'
    or kyc_status = 'pending' and exists (select from identity_checks where user_id = users.id)));
