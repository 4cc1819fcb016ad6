-- Only the server itself reads these: the restricted role has no grant on them.
alter table apple_grants enable row level security;
