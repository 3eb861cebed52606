/** Lets the screen show what has just changed before long work takes the thread. */
export function repaint(): Promise<void> {
  return new Promise((resolve) => {
    // A tab in the background draws no frames, and its work must go on.
    const fallback = setTimeout(resolve, 100);
    requestAnimationFrame(() => {
      clearTimeout(fallback);
      setTimeout(resolve);
    });
  });
}
