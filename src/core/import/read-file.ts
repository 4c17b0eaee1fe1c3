import { detect } from 'chardet';
import type { PickedFile } from '../device';
import { Refusal } from '../refusal';
import { t } from '../text/translate';
import { decode } from './decode';
import type { Incoming } from './incoming';
import { readVcards } from './vcard';

const MAX_MEGABYTES = 200;

export async function readFile(file: PickedFile): Promise<Incoming> {
  if (file.size > MAX_MEGABYTES * 1e6) throw new Refusal(t('files.tooLarge', { megabytes: MAX_MEGABYTES }));
  const bytes = await file.bytes();
  return readVcards(decode(bytes, detect(bytes)));
}
