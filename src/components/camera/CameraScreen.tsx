import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { useCameraAvailability } from '@/hooks/camera/useCameraAvailability';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useStoredValue } from '@/hooks/useStoredValue';

import { CameraUnavailable } from './CameraUnavailable';
import { ShootingAssistant, type CameraPreferences } from './ShootingAssistant';

export function CameraScreen(): ReactNode {
  const availability = useCameraAvailability();
  const isFocused = useIsScreenFocused();
  const [preferences, setPreferences] = useStoredValue<CameraPreferences>('cameraPreferences', {
    style: 'general',
    flashMode: 'off',
    isFramingOn: true,
  });
  return (
    <Screen backgroundColor="$black">
      {isFocused && <StatusBar style="light" />}
      {availability.status === 'available' && preferences ? (
        <ShootingAssistant
          lenses={availability.lenses}
          preferences={preferences}
          onPreferencesChange={(changes) => setPreferences({ ...preferences, ...changes })}
        />
      ) : (
        <CameraUnavailable
          status={availability.status === 'available' ? 'checking' : availability.status}
          onRetry={availability.checkAgain}
        />
      )}
    </Screen>
  );
}
