import { Component, type PropsWithChildren, type ReactNode } from 'react';
import type { Device } from '../../device';
import { EmptyState, Screen } from '../common';

type ErrorBoundaryProps = PropsWithChildren<Pick<Device, 'reloadApp'>>;

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Recovers by reloading where the device can, since a browser does not retry a failed import. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly clearError = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen didn't open"
          hint="Your papers and unsent scans are safe. Check your connection and try again."
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: this.props.reloadApp ?? this.clearError,
          }}
        />
      </Screen>
    );
  }
}
