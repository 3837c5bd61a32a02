/** Resolves after the next frame is drawn. A `requestAnimationFrame` callback runs before that. */
export function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}
