export const OpenFailure = (_props: { error: unknown; retry(): void }): null => null;
