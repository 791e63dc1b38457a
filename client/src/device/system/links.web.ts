export async function dial(digits: string): Promise<void> {
  window.open(`tel:${digits}`, '_self');
}

export async function openDirections({lat, lng}: {lat: number; lng: number}): Promise<void> {
  const link = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  window.open(link, '_blank', 'noopener,noreferrer');
}
