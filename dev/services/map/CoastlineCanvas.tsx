import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';
import type { Size } from '~/hooks/useLayoutSize';
import type { Camera } from './camera';
import { loadCoastlines, type Coastline } from './loadCoastlines';

/** Like satellite imagery, these are the same in both themes. */
const COLORS = { sea: '#12384A', land: '#4E6444', shore: '#CFC79F' };

/** The detailed coastline is six times the size, so it is loaded only for a close view. */
const MIN_DETAILED_SCALE = 2 ** 15;

function drawCoastlines(canvas: HTMLCanvasElement, coastlines: Coastline[], camera: Camera): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  const scale = camera.scale * devicePixelRatio;
  const top = camera.y - canvas.height / 2 / scale;
  const bottom = top + canvas.height / scale;
  const path = new Path2D();

  for (const worldOffset of [-1, 0, 1]) {
    const left = camera.x - Math.floor(camera.x) + worldOffset - canvas.width / 2 / scale;
    const right = left + canvas.width / scale;
    for (const { points, min, max } of coastlines) {
      if (max.x < left || min.x > right || max.y < top || min.y > bottom) continue;
      const ring = new Path2D();
      let last = { x: Infinity, y: Infinity };
      for (const point of points) {
        const x = (point.x - left) * scale;
        const y = (point.y - top) * scale;
        // Detail is dropped below a pixel, and faster with distance outside the view.
        const tolerance = Math.max(3, -x, x - canvas.width, -y, y - canvas.height) / 2;
        if (Math.abs(x - last.x) + Math.abs(y - last.y) < tolerance) continue;
        ring.lineTo(x, y);
        last = { x, y };
      }
      ring.closePath();
      path.addPath(ring);
    }
  }

  context.fillStyle = COLORS.sea;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = COLORS.land;
  context.fill(path, 'evenodd');
  context.strokeStyle = COLORS.shore;
  context.stroke(path);
}

export function CoastlineCanvas({ camera, size }: { camera: Camera; size: Size }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const resolution = camera.scale < MIN_DETAILED_SCALE ? '50m' : '10m';
  const { data: coastlines } = useQuery({
    queryKey: ['coastlines', resolution],
    queryFn: () => loadCoastlines(resolution),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  useLayoutEffect(() => {
    if (canvasRef.current) drawCoastlines(canvasRef.current, coastlines ?? [], camera);
  }, [coastlines, camera, size]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      style={size}
    />
  );
}
