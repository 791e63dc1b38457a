@rem npm start says `exec` so that signals reach the server. This stands in for it on Windows.
@%*
