import { useEffect, useState } from 'react';

import { useMonitorState, useServices } from '../../state/services';
import { useAppIsVisible } from '../../state/useAppIsVisible';

/** The tone being previewed. It stops on unmount, when an alarm fires, and in the background. */
export function usePreview(onFailure: () => void): [string | null, (uri: string | null) => void] {
  const { ringtones } = useServices().ports;
  const [uri, setUri] = useState<string | null>(null);
  const ringing = useMonitorState((state) => state.ring !== null);
  const visible = useAppIsVisible();
  if (uri !== null && (ringing || !visible)) setUri(null);

  useEffect(() => {
    if (uri === null) return;
    let current = true;
    ringtones.preview(uri).catch(() => {
      if (!current) return;
      setUri(null);
      onFailure();
    });
    return () => {
      current = false;
      ringtones.stopPreview();
    };
  }, [ringtones, uri, onFailure]);
  return [uri, setUri];
}
