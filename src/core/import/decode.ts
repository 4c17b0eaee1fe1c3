// The npm package: phones and browsers have no Buffer of their own.
import { Buffer } from 'buffer';
// iconv-lite stays at 0.7, with the string_decoder package that it expects: later versions need a UTF-16 TextDecoder, which phones lack.
import iconv from 'iconv-lite';

export const decode = (bytes: Uint8Array, charset: string | null | undefined): string =>
  iconv.decode(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    charset && iconv.encodingExists(charset) ? charset : 'utf-8',
  );
