import type { ScriptLine } from '@city-stories/contract';

export interface Box {
  y: number;
  height: number;
}

/** Nested text reports no layout on phones, so a sentence is placed by its share of its paragraph's letters. */
export function sentenceBox(script: ScriptLine[], sentence: number, paragraph: Box): Box {
  const lettersOf = (lines: ScriptLine[]) =>
    lines.reduce(
      (sum, line) => sum + (line.paragraph === script[sentence]?.paragraph ? line.text.length + 1 : 0),
      0,
    );
  const perLetter = paragraph.height / lettersOf(script);
  return {
    y: paragraph.y + lettersOf(script.slice(0, sentence)) * perLetter,
    height: lettersOf(script.slice(sentence, sentence + 1)) * perLetter,
  };
}

/** The estimate is good to about a line. */
const MARGIN = 48;

/** Where to scroll so that the box is comfortably in view; nowhere if it is already. */
export function scrollTargetFor(box: Box, view: Box): number | undefined {
  const isInView = box.y >= view.y + MARGIN && box.y + box.height <= view.y + view.height - MARGIN;
  return isInView ? undefined : Math.max(0, box.y - view.height / 4);
}
