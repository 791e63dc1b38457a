release: DATABASE_URL="${DATABASE_URL:?must name a PostgreSQL, because this platform does not keep its disk.}" node dist/server.js migrate
web: DATABASE_URL="${DATABASE_URL:?must name a PostgreSQL, because this platform does not keep its disk.}" HOST=0.0.0.0 node dist/server.js start
