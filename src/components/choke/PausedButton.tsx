import { useEffect, useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui';

/** Disabled for its first moments, so that it takes no tap meant for what stood there before. A new key pauses it again. */
export function PausedButton({ pauseMs, ...button }: ButtonProps & { pauseMs: number }): ReactElement {
  const [isPaused, setIsPaused] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsPaused(false), pauseMs);
    return () => clearTimeout(timer);
  }, [pauseMs]);
  return <Button large disabled={isPaused} {...button} />;
}
