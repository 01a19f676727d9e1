// Node has these APIs and Hermes does not. Deleting them makes a use fail in tests as it would on a phone.
const INTL_APIS = ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale', 'Segmenter'];

for (const name of INTL_APIS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');
