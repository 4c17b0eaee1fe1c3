import { decode } from './decode';

/** `group` ties Apple's labels to their values. `parameters` are in capitals, and `value` is still escaped. */
export type Property = { group: string; name: string; parameters: string; value: string };

const HEAD = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:"[^"]*"|[^":])*)?):/;

function decodeQuotedPrintable(value: string, parameters: string): string {
  const charset = /CHARSET=([\w-]+)/.exec(parameters)?.[1];
  return value.replace(/(?:=[\da-f]{2}|[ -<>-~])+/gi, (run) => {
    const bytes = (run.match(/=..|./g) ?? []).map((unit) =>
      unit.length === 3 ? Number.parseInt(unit.slice(1), 16) : unit.charCodeAt(0),
    );
    return decode(Uint8Array.from(bytes), charset);
  });
}

/** Each card's properties, with folded lines and quoted-printable's soft breaks joined. */
export function* cardsIn(text: string): Generator<Property[]> {
  const lines = text.split(/\r*\n|\r/);
  let card: Property[] | null = null;
  for (let index = 0; index < lines.length; index++) {
    let line = lines[index] ?? '';
    const quoted = /^[^:]*QUOTED-PRINTABLE/i.test(line);
    for (let next = lines[index + 1]; next !== undefined; next = lines[++index + 1]) {
      if (quoted && lines[index]?.endsWith('=') && !/^END:VCARD/i.test(next)) line = line.slice(0, -1) + next;
      else if (next[0] === ' ' || next[0] === '\t') line += next.slice(1);
      else break;
    }
    const [head, group = '', written = '', rest = ''] = HEAD.exec(line) ?? [];
    if (!head) continue;
    const [name, parameters, value] = [written.toUpperCase(), rest.toUpperCase(), line.slice(head.length)];
    if (name === 'BEGIN' || name === 'END') {
      if (card) yield card;
      card = name === 'BEGIN' && /^\s*vcard/i.test(value) ? [] : null;
    } else {
      card?.push({
        group,
        name,
        parameters,
        value: quoted ? decodeQuotedPrintable(value.replace(/=$/, ''), parameters) : value,
      });
    }
  }
  if (card) yield card;
}

export const unescaped = (value: string): string =>
  value.replace(/\\([nN,;:\\"])/g, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped));

/** Splits at separators that are not escaped. */
export function partsIn(value: string, separator: ';' | ','): string[] {
  const parts = [''];
  for (const token of value.match(/\\[\s\S]?|[;,]|[^\\;,]+/g) ?? []) {
    if (token === separator) parts.push('');
    else parts[parts.length - 1] += token;
  }
  return parts.map(unescaped);
}
