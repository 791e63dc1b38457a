// Metro bundles these as empty modules. Jest does the same, to show that Sentry still loads.
module.exports = /^@sentry-internal\/(replay|replay-canvas)$/;
