import { Component, type PropsWithChildren } from 'react';
import type { Services } from '@/services/Services';
import { CrashScreen } from './CrashScreen';

type ErrorBoundaryProps = PropsWithChildren<{ services: Services }>;

type ErrorBoundaryState = { error: Error | null };

/** Shows `CrashScreen` after a render error. Restarting mounts `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error) {
    this.props.services.logError(error);
    this.props.services.hideSplashScreen();
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashScreen error={error} onRestart={() => this.setState({ error: null })} />;
  }
}
