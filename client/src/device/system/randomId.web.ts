// `crypto.randomUUID` is missing from pages served over plain HTTP.
export function randomId(): string {
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, place => {
    const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (place === 'v' ? 8 + (byte % 4) : byte % 16).toString(16);
  });
}
