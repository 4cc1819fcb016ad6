alter table trips enable row level security;
grant select, insert, update, delete on trips to pet_journal_user;
-- `offset 0` keeps it a look-up of one trip, where the planner might gather every visible link.
create policy own_or_with_my_pet on trips for select
	using (user_id = caller_id() or exists (select from trip_pets where trip_id = trips.id offset 0));
create policy add_own on trips for insert with check (user_id = caller_id());
create policy change_own on trips for update using (user_id = caller_id());
create policy delete_own on trips for delete using (user_id = caller_id());
call track_changes('trips');
call track_deletes('trips', 'trips', 'id', 'user_id');

-- A path shows where its walker lives.
alter table trip_paths enable row level security;
grant select, insert, update on trip_paths to pet_journal_user;
create policy walker_only on trip_paths using (user_id = caller_id());

-- Someone who shares one pet does not learn which others came along.
alter table trip_pets enable row level security;
grant select, insert, delete on trip_pets to pet_journal_user;
create policy own_or_my_pet on trip_pets for select
	using (user_id = caller_id() or pet_id in (select pet_id from my_pets));
create policy add_own on trip_pets for insert
	with check (user_id = caller_id() and pet_id in (select pet_id from my_pets where not read_only));
create policy delete_own on trip_pets for delete using (user_id = caller_id());
-- Whoever can still see the trip gets it again in the same refresh, as it is stamped below.
call track_deletes('trip_pets', 'trips', 'trip_id', 'pet_id');

create function stamp_trip() returns trigger language plpgsql security definer
set search_path from current as $$
begin
	update trips set changed_in = pg_current_xact_id()
	where id = old.trip_id and changed_in <> pg_current_xact_id();
	return null;
end $$;
create trigger stamp_trip after delete on trip_pets for each row execute function stamp_trip();

create function stamp_trip_pets() returns trigger language plpgsql security definer
set search_path from current as $$
begin
	update trip_pets set started_at = new.started_at, changed_in = new.changed_in
	where trip_id = new.id and (started_at, changed_in) <> (new.started_at, new.changed_in);
	return null;
end $$;
create trigger stamp_trip_pets after update on trips for each row execute function stamp_trip_pets();
