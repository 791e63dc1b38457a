import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from './App';
import {pollInBackground} from './src/app/backgroundPoll';
import {makeStore} from './src/app/store';
import {startCrashReports} from './src/device/crashReports/crashReports';
import {defineBackgroundTask} from './src/device/lifecycle/backgroundTask';
import {replaceFirstPage} from './src/device/lifecycle/page';

startCrashReports();
const store = makeStore();
defineBackgroundTask(() => pollInBackground(store));
replaceFirstPage(store.restore, () => registerRootComponent(() => createElement(App, {store})));
