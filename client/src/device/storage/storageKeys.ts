/** In the keychain or keystore. A browser has neither, and keeps these in localStorage. */
const secure = {
  token: 'session-token',
} as const;

/** In AsyncStorage, unencrypted but for the phone's own disk encryption. */
const notSecure = {
  settings: 'settings',
  session: 'session',
  signIn: 'sign-in',
  myRequests: 'my-requests',
  drafts: 'drafts',
  offlineLists: 'reference',
  facilitiesPrefix: 'facilities:',
  facilitiesMatched: 'facilities-matched',
  notificationsAsked: 'notifications-asked',
  notificationsOpened: 'notifications-opened',
  notificationsShown: 'notifications-shown',
} as const;

export const storageKeys = {...secure, ...notSecure};
