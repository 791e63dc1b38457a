import {Component, type ReactElement, type ReactNode} from 'react';

import type {CrashUser} from './crashAllowList';
import {reportUncaughtErrors} from './uncaughtErrors';

type Reporter = (error: unknown) => void;

const dsn = (): string | undefined => process.env.EXPO_PUBLIC_SENTRY_DSN;

let user: CrashUser | null = null;
let reporter: Promise<Reporter | null> | undefined;

function loadReporter(): Promise<Reporter | null> {
  reporter ??= import('./sentry')
    .then(({startSentry}) => startSentry(dsn(), () => user))
    .catch(() => null);
  return reporter;
}

export function startCrashReports(): void {
  if (dsn()) reportUncaughtErrors({load: loadReporter, report: reportCrash});
}

export function setCrashUser(signedIn: CrashUser | null): void {
  user = signedIn;
}

export function reportCrash(error: unknown): void {
  if (dsn()) void loadReporter().then(report => report?.(error));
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
