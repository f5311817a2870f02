-- A hash begins with the scrypt cost at which it was made.
update device_keys set passcode_hash = '16384,8,5:' || passcode_hash where passcode_hash is not null;
--> statement-breakpoint
update operators set password_hash = '16384,8,5:' || password_hash;
