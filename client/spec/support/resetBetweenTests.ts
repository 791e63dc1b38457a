import {dropCallsUnderWay} from './fakes/network';
import {newPhoneState, phone} from './phone';

beforeEach(() => {
  Object.assign(phone, newPhoneState(), {appState: 'active'});
  hostNode.setTimeZone();
});

// A held poll would keep Jest from exiting.
afterAll(dropCallsUnderWay);
