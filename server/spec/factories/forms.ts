import {faker} from '@faker-js/faker/locale/en_IN';

import {today} from '../support/testServer';

faker.seed(2021);
let made = 0;

export function aMobile() {
  return String(9_100_000_000 + ++made);
}

export function districtForm(overrides = {}) {
  return {name: `${faker.location.city()} ${++made}`, code: `D${made}`, ...overrides};
}

export function facilityForm(districtId: string, overrides = {}) {
  return {
    districtId,
    type: 'test',
    name: `${faker.person.lastName()} Health Post`,
    addressText: faker.location.streetAddress(),
    lat: 26.9124,
    lng: 75.7873,
    phone: '0141-2000000',
    hours: '9 am to 5 pm',
    ...overrides,
  };
}

/** A different person each time. */
export function testForm(facilityId: string, overrides = {}) {
  return {
    personName: `${faker.person.firstName()} ${++made}`,
    age: faker.number.int(90),
    gender: 'female',
    relation: 'family',
    symptoms: ['fever'],
    contactWithPositive: false,
    facilityId,
    preferredDate: today,
    ...overrides,
  };
}

export function declarationForm(districtId: string, overrides = {}) {
  return {
    patientName: faker.person.fullName(),
    age: 40,
    labRef: `LAB-${++made}`,
    positiveDate: today,
    addressText: faker.location.streetAddress(),
    districtId,
    caregiverName: faker.person.fullName(),
    caregiverMobile: aMobile(),
    separateRoom: true,
    comorbidities: [],
    consent: true,
    ...overrides,
  };
}

export function ticketForm(districtId: string, overrides = {}) {
  return {
    kind: 'complaint',
    category: 'staff',
    districtId,
    text: faker.lorem.sentence(6),
    ...overrides,
  };
}
