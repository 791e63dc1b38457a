const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');

/** Every build reads the app's config afresh, but only a prebuild writes the key into the manifest. */
function manifestHasMapsKey() {
  const manifest = path.join(__dirname, '../android/app/src/main/AndroidManifest.xml');
  return (
    existsSync(manifest) &&
    readFileSync(manifest, 'utf8').includes('com.google.android.geo.API_KEY')
  );
}

module.exports = {manifestHasMapsKey};
