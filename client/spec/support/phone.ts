/** What a new phone holds. The fakes of the native libraries read and write this. */
export function newPhoneState() {
  return {
    online: true,
    networkType: 'wifi',
    networkValidated: true,
    dataFlows: true,
    screenHeight: 900,
    focused: null as any,
    languages: ['en'],
    secureStore: new Map<string, string>(),
    secureStoreLocked: false,
    storage: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    notificationsAllowed: null as boolean | null,
    willAllowNotifications: true,
    notifications: [] as any[],
    alerts: [] as any[],
    launchNotification: null as any,
    location: 'refused' as {lat: number; lng: number} | 'refused' | 'silent' | 'failing',
    locationAllowed: false,
    photoToPick: null as Uint8Array | null,
    datePicker: null as any,
    openedLinks: [] as string[],
    sharedFiles: [] as {name: string; mimeType: string; bytes: Uint8Array}[],
    announcements: [] as string[],
    scheduledTasks: new Set<string>(),
  };
}

/** What the running app has registered. */
export function newAppHooks() {
  return {
    networkListeners: new Set<(state: object) => void>(),
    callsUnderWay: new Set<AbortController>(),
    appStateListeners: new Set<(state: string) => void>(),
    foregroundNotificationListeners: new Set<(event: object) => unknown>(),
    backgroundNotificationListener: null as ((event: object) => unknown) | null,
    tasks: new Map<string, () => Promise<unknown>>(),
  };
}

function newPhone() {
  return {...newPhoneState(), ...newAppHooks(), appState: 'active'};
}

// On the global object, so that the phone outlives `jest.resetModules()` as it outlives the app.
globalThis.fakePhone ??= newPhone();
export const phone: ReturnType<typeof newPhone> = globalThis.fakePhone;
