export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
  default_target_pct_hundredths INTEGER NOT NULL
    CHECK (default_target_pct_hundredths BETWEEN 0 AND 9000),
  insight_mode TEXT NOT NULL CHECK (insight_mode IN ('beginner', 'expert')),
  allocation TEXT NOT NULL CHECK (allocation IN ('conservative', 'balanced', 'aggressive')),
  withdrawal_rate_pct_hundredths INTEGER NOT NULL
    CHECK (withdrawal_rate_pct_hundredths BETWEEN 250 AND 500)
    CHECK (withdrawal_rate_pct_hundredths % 25 = 0),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE net_worth_snapshot (
  id INTEGER PRIMARY KEY,
  amount_hundredths INTEGER NOT NULL CHECK (abs(amount_hundredths) <= 1000000000000000),
  recorded_at TEXT NOT NULL
) STRICT;

CREATE TABLE month (
  id INTEGER PRIMARY KEY,
  year INTEGER NOT NULL CHECK (year BETWEEN 1 AND 9999),
  month INTEGER NOT NULL CHECK (month BETWEEN 1 AND 12),
  income_hundredths INTEGER NOT NULL CHECK (income_hundredths BETWEEN 0 AND 1000000000000),
  target_pct_hundredths INTEGER NOT NULL CHECK (target_pct_hundredths BETWEEN 0 AND 9000),
  status TEXT NOT NULL CHECK (status IN ('draft', 'locked')),
  locked_at TEXT,
  UNIQUE (year, month),
  CHECK ((status = 'locked') = (locked_at IS NOT NULL)),
  CONSTRAINT locked_income_is_positive CHECK (status = 'draft' OR income_hundredths > 0)
) STRICT;

CREATE TABLE spend_entry (
  id INTEGER PRIMARY KEY,
  month_id INTEGER NOT NULL REFERENCES month (id),
  amount_hundredths INTEGER NOT NULL CHECK (amount_hundredths BETWEEN 1 AND 1000000000000),
  label TEXT CHECK (length(label) BETWEEN 1 AND 120),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  pro_unlocked INTEGER NOT NULL CHECK (pro_unlocked IN (0, 1)),
  product_id TEXT NOT NULL,
  verified_at TEXT
) STRICT;

CREATE TABLE preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  appearance TEXT NOT NULL DEFAULT 'dark' CHECK (appearance IN ('dark', 'light', 'system')),
  amounts_hidden INTEGER NOT NULL DEFAULT 0 CHECK (amounts_hidden IN (0, 1)),
  app_lock_enabled INTEGER NOT NULL DEFAULT 0 CHECK (app_lock_enabled IN (0, 1)),
  reminder_day INTEGER CHECK (reminder_day BETWEEN 1 AND 28),
  last_backup_at TEXT,
  backup_baseline_month_count INTEGER NOT NULL DEFAULT 0
) STRICT;

INSERT INTO preferences (id) VALUES (1);

CREATE UNIQUE INDEX month_single_draft ON month (status) WHERE status = 'draft';

-- Covers the sum for each month, so that start-up reads no spend_entry row.
CREATE INDEX spend_entry_by_month ON spend_entry (month_id, amount_hundredths);

-- Also refuses INSERT OR REPLACE, whose implicit DELETE fires no trigger without recursive_triggers.
CREATE TRIGGER month_before_insert BEFORE INSERT ON month
BEGIN
  SELECT RAISE(ABORT, 'month already exists')
  WHERE EXISTS (SELECT 1 FROM month WHERE id = NEW.id OR (year = NEW.year AND month = NEW.month));
  SELECT RAISE(ABORT, 'a draft month already exists')
  WHERE EXISTS (SELECT 1 FROM month WHERE status = 'draft');
  SELECT RAISE(ABORT, 'month must directly follow the last locked month')
  WHERE NEW.year * 12 + NEW.month <>
    (SELECT year * 12 + month + 1 FROM month ORDER BY year DESC, month DESC LIMIT 1);
END;

CREATE TRIGGER month_before_update BEFORE UPDATE ON month
BEGIN
  SELECT RAISE(ABORT, 'month is locked') WHERE OLD.status = 'locked';
  SELECT RAISE(ABORT, 'month.id is immutable') WHERE NEW.id <> OLD.id;
  SELECT RAISE(ABORT, 'month must directly follow the last locked month')
  WHERE (NEW.year <> OLD.year OR NEW.month <> OLD.month)
    AND EXISTS (SELECT 1 FROM month WHERE status = 'locked');
END;

CREATE TRIGGER month_before_delete BEFORE DELETE ON month
WHEN OLD.status = 'locked'
BEGIN
  SELECT RAISE(ABORT, 'month is locked');
END;

CREATE TRIGGER spend_entry_before_insert BEFORE INSERT ON spend_entry
BEGIN
  SELECT RAISE(ABORT, 'month is locked')
  WHERE (SELECT status FROM month WHERE id = NEW.month_id) = 'locked';
  SELECT RAISE(ABORT, 'spend_entry already exists')
  WHERE EXISTS (SELECT 1 FROM spend_entry WHERE id = NEW.id);
END;

CREATE TRIGGER spend_entry_before_update BEFORE UPDATE ON spend_entry
BEGIN
  SELECT RAISE(ABORT, 'month is locked')
  WHERE EXISTS (SELECT 1 FROM month WHERE id IN (OLD.month_id, NEW.month_id) AND status = 'locked');
  SELECT RAISE(ABORT, 'spend_entry.id is immutable') WHERE NEW.id <> OLD.id;
END;

CREATE TRIGGER spend_entry_before_delete BEFORE DELETE ON spend_entry
WHEN (SELECT status FROM month WHERE id = OLD.month_id) = 'locked'
BEGIN
  SELECT RAISE(ABORT, 'month is locked');
END;
`;
