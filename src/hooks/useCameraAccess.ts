import { type PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { cameraDevice } from '@/platform/camera/cameraDevice';

type CameraStatus = `${PermissionStatus}` | 'checking' | 'unavailable';
export type CameraProblem = Exclude<CameraStatus, 'granted' | 'checking'>;

export interface CameraAccess {
  isGranted: boolean;
  /** Why the camera cannot be used; null if it can, or while that is being checked. */
  problem: CameraProblem | null;
  requestAccess: () => void;
  reportFailure: () => void;
}

/** Asks for the camera on mount, and rechecks when the user returns from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const { connectivity } = useDependencies();
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<CameraStatus>('checking');
  const isGranted = status === 'granted';

  const updateStatus = useCallback(
    ({ canPrompt }: { canPrompt: boolean }) => {
      cameraDevice
        .prepareScanning()
        .then(getPermission)
        .then(async (permission) => {
          setStatus(permission.status);
          if (!canPrompt || permission.granted || !permission.canAskAgain) return;
          setStatus((await requestPermission()).status);
        })
        .catch(() => setStatus('unavailable'));
    },
    [getPermission, requestPermission],
  );

  useEffect(() => updateStatus({ canPrompt: true }), [updateStatus]);

  useEffect(() => {
    if (isGranted) return undefined;
    // Android's permission dialog causes a foreground event, so a prompt here would repeat.
    return connectivity.onForeground(() => updateStatus({ canPrompt: false }));
  }, [connectivity, isGranted, updateStatus]);

  return {
    isGranted,
    problem: isGranted || status === 'checking' ? null : status,
    requestAccess: () => updateStatus({ canPrompt: true }),
    reportFailure: () => setStatus('unavailable'),
  };
}
