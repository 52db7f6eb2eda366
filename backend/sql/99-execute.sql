-- Any role may name a caller, so no other role may run the functions that believe it.
revoke execute on all functions in schema public from public;
grant execute on all functions in schema public to ministry_app;

-- No caller may put a temporary object in the way of a function that runs as the owner.
do $$ declare definer regprocedure; begin
  for definer in select oid from pg_proc
    where prosecdef and pronamespace = 'public'::regnamespace and pg_has_role(proowner, 'usage')
  loop execute format('alter function %s set search_path = public, pg_temp', definer); end loop;
end $$;
