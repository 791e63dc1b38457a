/** These answer anywhere in India. Each label is a key of the catalogues' `register` section. */
export const nationalNumbers = [
  {label: 'ambulance', phone: '108'},
  {label: 'emergency', phone: '112'},
] as const;
