import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {WaitingWarning} from '../scheduling/WaitingWarning';

export function DistrictWarning({districtId}: {districtId: string}): ReactElement | null {
  return useWatch({name: 'active'}) ? null : <WaitingWarning districtId={districtId} />;
}
