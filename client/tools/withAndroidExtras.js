const {withDangerousMod, withGradleProperties, withPlugins} = require('expo/config-plugins');
const {cp} = require('node:fs/promises');
const path = require('node:path');

const {storageMegabytes} = require('./storageLimit');

function withRoomyStorage(config) {
  return withGradleProperties(config, mod => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter(item => item.key !== key);
    mod.modResults = [...others, {type: 'property', key, value: String(storageMegabytes)}];
    return mod;
  });
}

// Notifee has no config plugin, and finds its small icon by resource name.
function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async mod => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);
}

module.exports = config => withPlugins(config, [withRoomyStorage, withNotificationIcon]);
