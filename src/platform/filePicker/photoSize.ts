const MAX_EDGE_PIXELS = 1024;

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** Scales a size down, never up, so that its longer edge is at most `MAX_EDGE_PIXELS`. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
