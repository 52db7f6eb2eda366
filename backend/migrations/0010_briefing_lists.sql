-- What the briefing box and notifications are listed by.
alter table briefings rename column pressing to open_and_urgent;
