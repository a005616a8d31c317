import { ToastProvider } from '@tamagui/toast';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PermissionGate } from '@/components/access/PermissionGate';
import { WhatsNewPopup } from '@/components/discover/WhatsNewPopup';
import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { QueryProvider } from '@/components/shell/QueryProvider';
import { RootStack } from '@/components/shell/RootStack';
import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import { ToastHost } from '@/components/shell/ToastHost';
import { WorkflowHost } from '@/components/shell/WorkflowHost';

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppearanceProvider>
      <RuntimeProvider>
        <GestureHandlerRootView style={{ flex: 1 }} onLayout={() => SplashScreen.hide()}>
          <ToastProvider swipeDirection="horizontal">
            <WorkflowHost>
              <PermissionGate>
                <QueryProvider>
                  <RootStack />
                  <WhatsNewPopup />
                </QueryProvider>
              </PermissionGate>
            </WorkflowHost>
            <ToastHost />
          </ToastProvider>
        </GestureHandlerRootView>
      </RuntimeProvider>
    </AppearanceProvider>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <FailureScreen error={error} onRetry={() => void retry()} />
    </AppearanceProvider>
  );
}
