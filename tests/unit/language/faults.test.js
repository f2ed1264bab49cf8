import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogueFaults, translationFault } from '../../../tools/messages/faults.js';

const ITEMS = '{count, plural, one {# item} other {# items}}';
const SAVED = '{slot, select, lunch {Lunch saved} other {Snack saved}}';

test('a translation may reorder its placeholders and add a plural', () => {
  for (const [message, translation] of [
    ['{amount} of {name}', '{name}: {amount}'],
    [ITEMS, '{count, plural, one {un aliment} other {# aliments}}'],
    ['{days} of 7 days', '{days, plural, one {# jour} other {# jours}} sur 7'],
    [SAVED, '{slot, select, lunch {Déjeuner enregistré} other {Collation enregistrée}}'],
  ]) {
    assert.equal(translationFault(message, translation), null, translation);
  }
});

test('a translation that is missing, broken or differs in its placeholders is a fault', () => {
  for (const [message, translation, fault] of [
    ['Save', ' ', /not translated/],
    ['Log {name}', 'Log {naam}', /shows {naam} where the English shows {name}/],
    ['Amount of {name}', "Quantité d'{name}'", /shows no placeholder/],
    [ITEMS, '{count, plural, one {item} other {items}}', /shows no placeholder/],
    [ITEMS, '{count, plural, one {# item} other {# items}', /cannot be read/],
    [ITEMS, '{count, plural, one {# item}}', /other/],
    [SAVED, '{slot, select, comida {Comida} other {Picoteo}}', /other cases/],
    [SAVED, '{moment, select, lunch {Lunch} other {Snack}}', /unknown {moment}/],
  ]) {
    assert.match(translationFault(message, translation), fault);
  }
});

test('a catalogue that is behind the code is a fault', () => {
  const faults = catalogueFaults({ a: { message: 'New' } }, { b: { message: 'Old', translation: 'Oud' } });
  assert.match(faults.join('\n'), /^“New” is new.*\n“Old” is no longer in the code/);
});
