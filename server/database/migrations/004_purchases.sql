CREATE TABLE purchases (
  store TEXT NOT NULL,
  purchase_id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  lookup_key TEXT NOT NULL,
  replaced_purchase_id TEXT,
  -- When premium ends or ended. NULL if this purchase has never granted it.
  expires_at_ms INTEGER,
  checked_at_ms INTEGER NOT NULL,
  next_check_at_ms INTEGER NOT NULL,
  PRIMARY KEY (store, purchase_id)
) STRICT;
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_replaced_purchase ON purchases (store, replaced_purchase_id);
