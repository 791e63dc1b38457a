// Forms as a user fills them in, up to their Submit.
import {act} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {device} from './device';
import {fill, see, tap} from './user';

export const registered = /^Registered\. We will tell you/;
export const complaintText = 'The ward had no drinking water';

export const aPicture = (name = 'favicon') => readFileSync(`${__dirname}/../../assets/${name}.png`);

export async function addPhoto(bytes = aPicture()) {
  device.setPhotoToPick(bytes);
  await tap('Add a photo');
  await see('Remove the photo');
}

/** A phone mends a picture as it shrinks it, where a browser sends it as it is. */
export function replacePickedPhoto(bytes) {
  for (const uri of device.files().keys()) device.files().set(uri, bytes);
}

export async function writeComplaint() {
  await tap('Complaints', 'Beds');
  await fill({'What went wrong?': complaintText});
}

/** All but the consent. */
export async function writeDeclaration() {
  await tap('Home isolation');
  await fill({
    'Patient’s name': 'K. R. Anu',
    'Age in years': '65',
    'Test reference or lab ID': 'LAB-1',
    Address: '1 Station Road',
    'Caregiver’s name': 'Om',
    'Caregiver’s mobile': '9000000003',
  });
  await tap(/^Date of the positive result/);
  await act(async () => device.datePicker.choose('2021-05-07'));
  await tap('Yes');
}
