-- Clears what the access.sql files made, so that tables can change and the files can run again.
do $$
declare
	command text;
begin
	for command in
		select format('drop policy %I on %I', policyname, tablename)
		from pg_policies where schemaname = current_schema()
		union all
		select format('drop view if exists %I cascade', viewname)
		from pg_views where schemaname = current_schema() and viewowner = current_user
		union all
		select format('drop routine if exists %s cascade', oid::regprocedure)
		from pg_proc
		where pronamespace = current_schema()::regnamespace and pg_get_userbyid(proowner) = current_user
			and oid not in (select objid from pg_depend where deptype = 'e')
	loop
		execute command;
	end loop;
	execute format('revoke all on all tables in schema %I from pet_journal_user', current_schema());
end $$;
