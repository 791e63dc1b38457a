import {device} from '../../../spec/support/device';

const target = {entityType: 'test', entityId: 'registration-1'};
const push = {id: 'push-1', title: 'Scheduled', body: 'Monday', channelName: 'Updates', target};
const settle = () => new Promise(resolve => setTimeout(resolve));
let app;

function restartApp() {
  device.killApp();
  app = require('./notifications');
}

beforeEach(restartApp);

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('permission is unasked until the answer %s makes it %s', async (answer, permission) => {
  device.notifications.answerPromptWith(answer);
  expect(await app.notificationPermission()).toBe('unasked');
  expect(await app.requestNotificationPermission()).toBe(answer);
  restartApp();
  expect(await app.notificationPermission()).toBe(permission);
});

test('nothing shows without permission', async () => {
  await app.showNotification(push);
  expect(device.notifications.alerts()).toEqual([]);
});

describe('with permission', () => {
  beforeEach(async () => {
    device.notifications.setAllowed(true);
    await Promise.all([app.showNotification(push), app.showNotification(push)]);
  });

  test('an id alerts once, even after a dismissal and a restart', async () => {
    device.notifications.dismiss(push.id);
    restartApp();
    await app.showNotification(push);
    await app.showNotification({...push, id: 'push-2'});
    expect(device.notifications.alerts().map(({id}) => id)).toEqual(['push-1', 'push-2']);
  });

  test('a tap in the foreground is delivered', async () => {
    const opened = jest.fn();
    app.onNotificationOpened(opened);
    await device.notifications.tap(push.id);
    expect(opened.mock.calls).toEqual([[target]]);
  });

  test('a tap in the background waits for a handler, and is delivered once', async () => {
    device.toBackground();
    await device.notifications.tap(push.id);
    const opened = jest.fn();
    app.onNotificationOpened(opened)();
    app.onNotificationOpened(opened);
    await settle();
    expect(opened.mock.calls).toEqual([[target]]);
  });

  test('a tap that starts the app is delivered', async () => {
    device.killApp();
    await device.notifications.tap(push.id);
    const opened = jest.fn();
    require('./notifications').onNotificationOpened(opened);
    await settle();
    expect(opened.mock.calls).toEqual([[target]]);
  });

  test('the tap that started the app is not delivered again at a later start', async () => {
    device.killApp();
    await device.notifications.tap(push.id);
    const opened = jest.fn();
    for (let start = 0; start < 2; start++) {
      restartApp();
      app.onNotificationOpened(opened);
      await settle();
    }
    expect(opened.mock.calls).toEqual([[target]]);
  });

  test.each([true, false])(
    'the next person is not led to the request that started the app (it was opened: %s)',
    async wasOpened => {
      device.killApp();
      await device.notifications.tap(push.id);
      restartApp();
      if (wasOpened) app.onNotificationOpened(() => {});
      await settle();
      await app.clearNotifications();
      const opened = jest.fn();
      app.onNotificationOpened(opened);
      await settle();
      expect(opened).not.toHaveBeenCalled();
    },
  );

  test('clearing empties the tray and drops a tap that is waiting', async () => {
    await app.showNotification({...push, id: 'push-2'});
    await device.notifications.tap(push.id);
    await app.clearNotifications();
    const opened = jest.fn();
    app.onNotificationOpened(opened);
    await settle();
    expect(opened).not.toHaveBeenCalled();
    expect(device.notifications.inTray()).toEqual([]);
  });
});
