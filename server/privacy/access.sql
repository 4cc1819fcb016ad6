-- Only the server itself reads and writes these.
alter table erasures enable row level security;
