// Hermes implements neither Intl.Locale nor Intl.PluralRules. The order matters.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
