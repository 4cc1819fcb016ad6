-- Who may do what with a pet, written once. Policies of a pet's records read this view:
--   to read:  pet_id in (select pet_id from my_pets)
--   to write: pet_id in (select pet_id from my_pets where not read_only)
-- A view reads its tables as their owner, so policies do not recurse, and unlike a
-- security definer function it is planned as part of the query that uses it.
create view my_pets as
	select id as pet_id, owner_id, 'owner' as role, archived or sold as read_only,
		not (archived or sold) as alerts, null::timestamptz as shared_until
	from pets
	where owner_id = caller_id()
	union all
	select pets.id, pets.owner_id, shares.role, shares.role = 'viewer' or pets.archived or pets.sold,
		shares.alerts and not (pets.archived or pets.sold), shares.ends_at
	from shares join pets on pets.id = shares.pet_id
	where shares.invitee_id = caller_id() and shares.status = 'active'
		and (shares.ends_at is null or shares.ends_at > now())
		and pets.owner_id <> shares.invitee_id;
grant select on my_pets to pet_journal_user;

alter table pets enable row level security;
grant select, insert, update, delete on pets to pet_journal_user;
create policy own on pets using (owner_id = caller_id());
-- The first test spares an owner the subquery, which would list all of their pets for each statement.
create policy shared on pets for select
	using (owner_id <> caller_id() and id in (select pet_id from my_pets));
call track_changes('pets');
call track_deletes('pets', 'pets', 'id', 'owner_id');

alter table shares enable row level security;
grant select on shares to pet_journal_user;
create policy owner_or_invitee on shares for select
	using (invitee_id = caller_id() or pet_id in (select pet_id from my_pets where role = 'owner'));
call track_changes('shares');

-- When a share stops being active, the pet leaves the invitee's devices.
create trigger share_ended after update of status on shares for each row
	when (old.status = 'active' and new.status <> 'active')
	execute function leave_tombstone('pets', 'pet_id', 'invitee_id');
create trigger share_deleted after delete on shares for each row when (old.status = 'active')
	execute function leave_tombstone('pets', 'pet_id', 'invitee_id');

create policy addressed on tombstones for select
	using (user_id = caller_id() or pet_id in (select pet_id from my_pets));
