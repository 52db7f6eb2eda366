-- Any role may name a caller, so no other role may run the functions that believe it.
revoke execute on all functions in schema public from public;
grant execute on all functions in schema public to ministry_app;
