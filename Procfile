release: node dist/server.js migrate
web: HOST=0.0.0.0 node dist/server.js start
