// Cuts the three typefaces down to Latin script. Run with `npx tsx scripts/subset-fonts.ts`, and commit the result.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import subsetFont from 'subset-font';

const FACES = {
  'cormorant-garamond': [
    '600SemiBold/CormorantGaramond_600SemiBold.ttf',
    '500Medium_Italic/CormorantGaramond_500Medium_Italic.ttf',
  ],
  jost: ['400Regular/Jost_400Regular.ttf', '500Medium/Jost_500Medium.ttf'],
  'jetbrains-mono': ['500Medium/JetBrainsMono_500Medium.ttf'],
};

/** Latin with its extensions, Vietnamese, punctuation, and the euro and minus signs. */
const RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x2bb, 0x2bc],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
] as const;

const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

for (const [family, files] of Object.entries(FACES)) {
  const source = `node_modules/@expo-google-fonts/${family}`;
  await copyFile(`${source}/LICENSE_FONT`, `mobile/shared/fonts/${family}.LICENSE.txt`);
  for (const file of files) {
    const subset = await subsetFont(await readFile(`${source}/${file}`), characters, {
      targetFormat: 'sfnt',
    });
    await writeFile(`mobile/shared/fonts/${basename(file)}`, subset);
  }
}
