import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/platform/crashReporting/types';
import { resetLocation } from '@/platform/location/location';

import { CrashFallback } from './CrashFallback';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error, and offers to mount the app again at its first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
    // After an error at launch, the splash screen would otherwise cover the fallback.
    void hideAsync();
  }

  private readonly restartApp = (): void => {
    resetLocation();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashFallback onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}
