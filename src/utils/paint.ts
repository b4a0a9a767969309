/** Resolves after the next frame has been drawn. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Resolves in the first idle period after the next frame. */
export async function waitForIdle(): Promise<void> {
  await waitForPaint();
  await new Promise((resolve) => requestIdleCallback(resolve));
}
