-- Whether the latest paid period was refunded or cut short.
ALTER TABLE purchases ADD COLUMN is_revoked INTEGER NOT NULL DEFAULT 0;
-- The tests unlocked by attempts that arrived after that period ended.
ALTER TABLE purchases ADD COLUMN late_unlock_count INTEGER NOT NULL DEFAULT 0;
