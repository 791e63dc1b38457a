const {
  withDangerousMod,
  withGradleProperties,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');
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

const ON_CREATE = '    super.onCreate()\n';
const HTTP_CLIENT = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .connectionPool(okhttp3.ConnectionPool(5, 30L, java.util.concurrent.TimeUnit.SECONDS))
        .build()
    }
`;

// Over HTTP/2, a call that times out ends only its stream, and the next one takes the same dead
// connection. Over HTTP/1.1 it closes its socket. Pings would find a dead connection too, but they
// queue behind a slow upload and would end it.
function withDroppableConnections(config) {
  return withMainApplication(config, mod => {
    const source = mod.modResults.contents.replace(HTTP_CLIENT, '');
    mod.modResults.contents = source.replace(ON_CREATE, ON_CREATE + HTTP_CLIENT);
    return mod;
  });
}

module.exports = config =>
  withPlugins(config, [withRoomyStorage, withNotificationIcon, withDroppableConnections]);
