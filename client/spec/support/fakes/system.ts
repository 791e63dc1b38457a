import {phone} from '../phone';

export const appState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener(type, listener) {
    if (type === 'change') phone.appStateListeners.add(listener);
    return {remove: () => phone.appStateListeners.delete(listener)};
  },
};

export const taskManager = {defineTask: (name, task) => phone.tasks.set(name, task)};

export const backgroundTask = {
  BackgroundTaskResult: {Success: 'success', Failed: 'failed'},
  async registerTaskAsync(name) {
    if (!phone.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    phone.scheduledTasks.add(name);
  },
};

export const location = {
  Accuracy: {Balanced: 3},
  async requestForegroundPermissionsAsync() {
    phone.locationAllowed = phone.location !== 'refused';
    return {granted: phone.locationAllowed};
  },
  getForegroundPermissionsAsync: async () => ({granted: phone.locationAllowed}),
  async getCurrentPositionAsync() {
    const place = phone.location;
    if (place === 'silent') return new Promise(() => {});
    if (typeof place === 'string') throw new Error('Current location is unavailable.');
    return {coords: {latitude: place.lat, longitude: place.lng}};
  },
};

export const linking = {openURL: async url => void phone.openedLinks.push(url)};

export const localization = {
  getLocales: () => phone.languages.map(languageCode => ({languageCode})),
};
