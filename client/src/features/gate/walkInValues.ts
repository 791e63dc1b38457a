import {walkInInputOn, withCodeAt, type Day, type walkInFields} from '@covid-health/domain';

import {noHealthAnswers, nobody, type RegistrationValues} from '../registration/registrationValues';

export type WalkInValues = Omit<RegistrationValues, 'relation' | 'preferredDate'> & {
  mobile: string;
  sampled: boolean;
  /** Null with `sampled`, so that the server's today is used, past midnight too. */
  slotDate: Day | null;
  overbook: boolean;
};

export function emptyWalkIn(facilityId: string | null, atGate: boolean): WalkInValues {
  return {
    ...nobody,
    mobile: '',
    ...noHealthAnswers,
    facilityId,
    sampled: atGate,
    slotDate: null,
    overbook: false,
  };
}

/** The server takes no day to mean today, which a caller would not expect. */
export function walkInSchemaOn(today: Day): typeof walkInFields {
  return walkInInputOn(today).refine(
    ({sampled, slotDate}) => sampled || slotDate,
    withCodeAt('slotDate', 'choose', ['sampled']),
  );
}
