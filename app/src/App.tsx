import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/common';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { SignedOutShareSheet } from './components/shareIn/SignedOutShareSheet';
import { ApiProvider } from './context/ApiContext';
import { AuthProvider } from './context/AuthContext';
import { DeviceProvider } from './context/DeviceContext';
import { JoinFlowProvider } from './context/JoinFlowContext';
import { MotionProvider } from './context/MotionContext';
import { PasswordOfferProvider } from './context/PasswordOfferContext';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import type { Device } from './device';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ device }: { device: Device }): ReactElement {
  const { Root } = device.components;
  return (
    <DeviceProvider device={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <MotionProvider>
            <Root>
              <ErrorBoundary reloadApp={device.reloadApp}>
                <ApiProvider>
                  <QueryProvider>
                    <AuthProvider>
                      <PasswordOfferProvider>
                        <JoinFlowProvider>
                          <RootNavigator />
                          <SignedOutShareSheet />
                        </JoinFlowProvider>
                      </PasswordOfferProvider>
                    </AuthProvider>
                  </QueryProvider>
                </ApiProvider>
              </ErrorBoundary>
              <ToastHost adoptsActiveToast />
            </Root>
          </MotionProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </DeviceProvider>
  );
}
