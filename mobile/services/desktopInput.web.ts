import type { View } from 'react-native';
import type { DesktopInput } from './desktopInput';

const POINTS_PER_LINE = 32;
const ZOOM_PER_POINT = 0.002;
/** A pinch on a trackpad arrives as a wheel with Ctrl held, in far smaller steps. */
const PINCH_GAIN = 5;
const LARGEST_STEP = 200;

export function listenToDesktop(view: View, { onWheel, onKey }: DesktopInput): () => void {
  const element = view as unknown as HTMLElement;
  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  element.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
      const sideways = Math.abs(event.deltaX) > Math.abs(event.deltaY);
      const down = sideways ? 0 : event.deltaY * unit * (event.ctrlKey ? PINCH_GAIN : 1);
      onWheel({
        x: event.clientX - left,
        y: event.clientY - top,
        across: sideways ? event.deltaX * unit : 0,
        zoom: Math.exp(-Math.sign(down) * Math.min(Math.abs(down), LARGEST_STEP) * ZOOM_PER_POINT),
      });
    },
    options,
  );
  element.addEventListener(
    'keydown',
    (event) => {
      const forTheBrowser = event.ctrlKey || event.metaKey || event.altKey;
      if (!forTheBrowser && onKey(event.key)) event.preventDefault();
    },
    options,
  );
  return () => listening.abort();
}
