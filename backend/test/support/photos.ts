import sharp from 'sharp';
import type { Client } from './client';

/** A plain picture whose EXIF names a camera, a place and a quarter turn. */
export function jpegWithLocation(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'purple' } })
    .withExif({
      IFD0: { Make: 'SecretCamera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(client: Client, key: string, bytes?: Buffer) {
  const form = new FormData();
  form.set('photo', new Blob([bytes ?? (await jpegWithLocation())]), 'photo.jpg');
  return client.post(`/media?key=${key}`, form);
}
