// Node has these and a phone's Hermes does not, so the core's tests run without them.
for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete Intl[name];
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;

require('intl-pluralrules');
