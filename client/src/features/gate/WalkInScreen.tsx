import {useState, type ReactElement} from 'react';

import {WalkInForm} from './WalkInForm';
import {WalkInResult} from './WalkInResult';
import type {TestDetail} from './gateApi';
import {useGateCentre} from './useGateCentre';
import {emptyWalkIn} from './walkInValues';
import {QueryFallback} from '../../components/ui/States';
import type {ScreenProps} from '../navigation/routes';

/** For someone at a centre's gate, or on the helpline. */
export function WalkInScreen({route}: ScreenProps<'WalkIn'>): ReactElement {
  const centres = useGateCentre();
  const [added, setAdded] = useState<TestDetail | null>(null);
  const [formNumber, setFormNumber] = useState(0);
  if (added) return <WalkInResult added={added} onAnother={() => setAdded(null)} />;
  if (!centres.data) return <QueryFallback {...centres} />;

  const atCentre = centres.data.find(({id}) => id === route.params?.atCentreId);
  const centre = centres.data.length === 1 ? centres.centre : atCentre;
  return (
    <WalkInForm
      key={formNumber}
      emptyValues={emptyWalkIn(centre?.id ?? null, atCentre !== undefined)}
      onAdded={setAdded}
      onStartOver={() => setFormNumber(formNumber + 1)}
    />
  );
}
