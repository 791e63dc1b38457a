const loopbackHost = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i;

/** Whether a host name or IP address can only mean the machine that it is used on. */
export function isLoopbackHost(host: string): boolean {
  return loopbackHost.test(host);
}

export function isLoopbackUrl(url: string): boolean {
  return isLoopbackHost(/^https?:\/\/([^/?#]+?)(:\d+)?([/?#]|$)/i.exec(url)?.[1] ?? '');
}
