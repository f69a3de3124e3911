import sharp from 'sharp';

export function samplePhoto(): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 480, channels: 3, background: '#b45309' } })
    .jpeg()
    .toBuffer();
}
