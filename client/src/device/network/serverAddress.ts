const setting: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

if (!(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(setting)) {
  throw new Error(
    "EXPO_PUBLIC_SERVER_URL must be the server's address, and HTTPS in a release build.",
  );
}

export const serverAddress: string = setting.replace(/\/+$/, '');
