-- Functions may call ones that a later file declares.
set local check_function_bodies = off;

-- Roles belong to the whole PostgreSQL server, so another database may have made this one.
do $$
begin
	if not exists (select from pg_roles where rolname = 'pet_journal_user') then
		create role pet_journal_user nologin;
	end if;
exception when duplicate_object or unique_violation then null;
end $$;

-- An owner that is no superuser needs membership before it can take the role.
do $$
begin
	set local role pet_journal_user;
	reset role;
exception when insufficient_privilege then
	grant pet_journal_user to current_user;
end $$;

create function caller_id() returns uuid language sql stable
as $$ select nullif(current_setting('pet_journal.caller_id', true), '')::uuid $$;

alter table installation enable row level security;
