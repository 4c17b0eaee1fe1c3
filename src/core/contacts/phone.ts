import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `+442079460123`, without any extension. Null unless it is a valid number, so `123456` never becomes `+1123456`. */
export function internationalPhone(written: string, region: string | null): string | null {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(written, country);
  return number?.isValid() ? number.number : null;
}
