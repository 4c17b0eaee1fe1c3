export const logs = {
  inFuture: 'A log can’t be in the future.',
  nobody: 'Choose at least one person.',
  channel: { call: 'Call', sms: 'SMS', email: 'E-mail', messaging: 'Messaging', meeting: 'Meeting', other: 'Other' },
} as const;
