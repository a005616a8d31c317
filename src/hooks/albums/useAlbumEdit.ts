import { useRef, useState } from 'react';

export interface AlbumEdit {
  status: 'idle' | 'running' | 'failed';
  /** Ignored while another edit runs, so that a double tap makes one request. */
  runEdit(edit: () => Promise<void>): void;
  clearFailure(): void;
}

/** Tracks a write from a sheet, which shows the failure itself because it covers the toasts. */
export function useAlbumEdit(): AlbumEdit {
  const [status, setStatus] = useState<AlbumEdit['status']>('idle');
  const isRunning = useRef(false);

  async function trackEdit(edit: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('running');
    try {
      await edit();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isRunning.current = false;
  }

  return {
    status,
    runEdit: (edit) => void trackEdit(edit),
    clearFailure: () => setStatus((current) => (current === 'failed' ? 'idle' : current)),
  };
}
