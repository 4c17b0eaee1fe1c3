export const circles = {
  predefined: { family: 'Family', friends: 'Friends', work: 'Work', acquaintances: 'Acquaintances' },
  moveContactsFirst: 'Move contacts first',
  lastCircle: 'One circle always remains.',
  nameTaken: 'Another circle has this name.',
} as const;
