export const files = {
  card: 'Card {{number}}',
  tooLarge: 'This file is larger than {{megabytes}} MB, which is the most that can be read.',
  tooMany: 'This file has more than {{count}} people, which is the most that can be imported at once.',
  notVcard: 'This is not a vCard file. Export your contacts as vCard (.vcf) and choose that file.',
  nameless: 'Skipped: it has no name, number or address.',
  cut: '“{{text}}…” was cut to {{limit}} characters.',
  badDate: 'The date “{{text}}” could not be read. The person was kept without it.',
} as const;
