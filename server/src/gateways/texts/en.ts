// Carriers deliver only the wording that a state has registered, so a change here is an upgrade
// step. Like a push, a text names no person or symptom.
export const en = {
  signIn: '{code} is your {name} sign-in code. It works for {minutes} minutes. Do not share it.',
  scheduled: '{name}: test {ref} is scheduled for {day} at {centre}. Open the app for details.',
  moved: '{name}: test {ref} has moved to {day} at {centre}. Open the app for details.',
  cancelled:
    '{name}: test {ref} is cancelled. It was for {day} at {centre}. Open the app for details.',
  centreClosed:
    '{name}: do not go for test {ref} on {day}. {centre} is closed. Open the app for details.',
  centreChanged:
    '{name}: test {ref} is on {day} at {centre}, which has reopened or has a new address. Check the app before you go.',
  waiting: '{name}: test {ref} is now waiting for a day at {centre}. Open the app for details.',
  waitingClosed:
    '{name}: do not go for test {ref}, which has no day yet. {centre} is closed. Open the app for details.',
};
