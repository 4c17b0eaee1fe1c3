export const contacts = {
  nameRequired: 'Enter a name.',
  phoneInvalid: 'A phone number needs at least three digits.',
  emailInvalid: 'An e-mail address looks like name@example.com.',
  handleRequired: 'Enter their name or number in this app.',
  gone: 'This person is no longer here.',
} as const;
