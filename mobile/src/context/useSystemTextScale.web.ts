import { useEffect, useState } from 'react';

const DEFAULT_ROOT_SIZE = 16;

const readScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;

/** Browsers report a font scale of 1. Their text size setting shows as the size of a rem. */
export function useSystemTextScale(): number {
  const [scale, setScale] = useState(readScale);

  useEffect(() => {
    const ruler = document.createElement('div');
    ruler.style.cssText = 'position:fixed;top:0;width:1rem;height:0;visibility:hidden';
    document.body.append(ruler);
    const observer = new ResizeObserver(() => setScale(readScale()));
    observer.observe(ruler);
    return () => {
      observer.disconnect();
      ruler.remove();
    };
  }, []);

  return scale;
}
