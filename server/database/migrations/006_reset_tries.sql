-- The rate limiters count wrong reset codes, by e-mail and IP address.
ALTER TABLE password_resets DROP COLUMN try_count;
