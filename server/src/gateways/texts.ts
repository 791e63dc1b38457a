import {codeLifeMs, minuteMs, type Registration} from '@covid-health/domain';

const sender = 'Covid Health Services';
const dayNamer = new Intl.DateTimeFormat('en-IN', {dateStyle: 'long', timeZone: 'UTC'});

export function signInText(code: string): string {
  return `${code} is your ${sender} sign-in code. It works for ${codeLifeMs / minuteMs} minutes. Do not share it.`;
}

/** Like a push, it names no person or symptom. */
export function alertText(test: Pick<Registration, 'ref' | 'status' | 'slotDate'>): string {
  const {ref, status, slotDate} = test;
  const day = status === 'scheduled' && slotDate && ` for ${dayNamer.format(new Date(slotDate))}`;
  return `${sender}: test ${ref} is ${status}${day || ''}. Open the app for details.`;
}
