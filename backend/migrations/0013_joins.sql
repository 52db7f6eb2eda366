-- Invitation keys, and joins that cannot be taken back.

alter table department_pins
  add column wrong_pins_with_key integer not null default 0,
  add column is_public boolean not null default false;

alter table memberships add column admitted_at timestamp (3) with time zone;

update memberships set
  -- Asking to join again overwrote the time of a join, for which that of leaving has to stand.
  admitted_at = case
    when status = 'active' or departed_at >= joined_at then joined_at else departed_at
  end,
  joins_seen_through = case
    -- A clock that ran ahead left this, and it would hide every join until then.
    when coalesce(joins_seen_through, joined_at) > now() + interval '30 days' then 'epoch'
    else coalesce(joins_seen_through, joined_at - interval '1 millisecond')
  end;
