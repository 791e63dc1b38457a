import {Component, type ReactElement, type ReactNode} from 'react';

import type {CrashUser} from './crashAllowList';

type Reporter = (error: unknown) => void;

let user: CrashUser | null = null;
let reporter: Promise<Reporter | null> | undefined;

async function loadReporter(dsn: string): Promise<Reporter> {
  const {startSentry, captureException} = await import('./sentry');
  startSentry(dsn, () => user);
  return captureException;
}

export function startCrashReports(): void {
  const dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN;
  // On the web Sentry is a download of its own, and the app carries on without it.
  if (dsn) reporter ??= loadReporter(dsn).catch(() => null);
}

export function setCrashUser(signedIn: CrashUser | null): void {
  user = signedIn;
}

export function reportCrash(error: unknown): void {
  void reporter?.then(report => report?.(error));
}

type Props = {fallback: (retry: () => void) => ReactElement; children: ReactNode};
type State = {crashed: boolean};

/** Sentry's own boundary would bring all of Sentry into the first download. */
export class CrashBoundary extends Component<Props, State> {
  state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback(() => this.setState({crashed: false}))
      : this.props.children;
  }
}
