import {Activity, type ReactNode} from 'react';

/** A covered screen has no size here. A list that measured its rows then would lose its place. */
export function KeepsScroll({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}): ReactNode {
  return <Activity mode={covered ? 'hidden' : 'visible'}>{children}</Activity>;
}
