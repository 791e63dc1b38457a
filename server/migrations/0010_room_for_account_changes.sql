-- Every request changes its account's row. With room on the same page, that touches no index.
ALTER TABLE "users" SET (fillfactor = 85);
