import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES, scriptOf, splitSentences } from '../src';

// A bar marks each place where a sentence ends.
test.each([
  ['en', "St. Mark's is old.|Mr. Smith lived on Baker St.|He left in 1755.|1756 was worse."],
  ['en', 'It was built by Charles V.|Soldiers came.|Griffith J. Griffith paid, c. 1900.'],
  ['en', '“Who goes there?” he asked.|“A friend.”|Nobody moved…|Then it rained!'],
  ['en', 'The U.S. Army came to the U.S.|It is 2.5 km long.'],
  ['es', 'El Sr. Gómez llegó en 218 a. C.|Aníbal no.|¿Por qué?|¡Quién sabe!'],
  ['es', 'Es del siglo X.|Cuenta la leyenda que Sta. María lloró.|«Ven», dijo.'],
  ['fr', 'M. Eiffel arrive en 52 av. J.-C.|César aussi.|« Prenez-la. »|Il refuse.'],
  ['fr', 'Pourquoi\u202f?|Il dit : « Non\u00a0!\u00a0»|«\u00a0Jamais\u00a0», répond-elle.'],
  ['de', 'Im 14. Jahrhundert kam die Pest.|Am 9. November fiel die Mauer.|Es war im Jahr 80.|Kaiser kamen.'],
  ['de', 'Ludwig XIV. ließ St. Peter 753 v. Chr. bauen.|Es gehörte Joachim II.|Er starb 1571.|Bauern kamen.'],
  ['de', 'Dort ließ Karl IV. Brücken bauen, z. B. diese.|„Halt!“|Sie blieb in der 42. Straße.'],
  ['it', 'S. Maria risale al 79 d.C.|Plinio lo vide.|Fu di Carlo V.|È ancora lì.'],
])('%s: %s', (lang, marked) => {
  expect(splitSentences(marked.replaceAll('|', ' '), lang)).toEqual(marked.split('|'));
});

test('a script is the title, then each sentence with its paragraph', () => {
  expect(scriptOf('Title', 'One. Two.\r\n\r\nThree.\n\n\n', 'en')).toEqual([
    { text: 'Title', paragraph: -1 },
    { text: 'One.', paragraph: 0 },
    { text: 'Two.', paragraph: 0 },
    { text: 'Three.', paragraph: 1 },
  ]);
});

test('splitting loses and adds nothing', () => {
  const word = fc.constantFrom(
    'Die',
    'a',
    'St.',
    '14.',
    'V.',
    'end.',
    'Why?',
    '«',
    '»',
    '“So.”',
    '…',
    '.',
    'É',
  );
  const property = fc.property(
    fc.array(word, { minLength: 1 }),
    fc.constantFrom(...LANGUAGES),
    (words, lang) => {
      expect(splitSentences(words.join(' '), lang).join(' ')).toBe(words.join(' '));
    },
  );
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
