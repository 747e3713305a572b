import { randomInt } from 'node:crypto';
import { QUIZ_LENGTH, QUIZ_OPTIONS } from '@city-stories/contract';
import { z } from 'zod';
import { fold } from '../../gazetteer/format';
import { parseAnswer, Rejected, tidyText } from './chapter';
import type { Grounding } from './grounding';
import { isUnsafe } from './screen';

export interface WrittenQuestion {
  ask: string;
  options: string[];
  correctIndex: number;
}

const answerShape = z.object({
  questions: z.array(z.object({ ask: tidyText, right: tidyText, wrong: z.array(tidyText) })),
});

const contains = (text: string, part: string) => ` ${fold(text)} `.includes(` ${fold(part)} `);

/** A question counts if the stories hold its right answer and none of its wrong ones. */
export function checkQuiz(answer: string, stories: string, unsupportedIn: Grounding): WrittenQuestion[] {
  const valid = parseAnswer(answer, answerShape).questions.filter(
    ({ ask, right, wrong }, index, all) =>
      ask.endsWith('?') &&
      all.findIndex((other) => fold(other.ask) === fold(ask) || fold(other.right) === fold(right)) ===
        index &&
      wrong.length === QUIZ_OPTIONS - 1 &&
      new Set([right, ...wrong].map(fold).filter(Boolean)).size === QUIZ_OPTIONS &&
      contains(stories, right) &&
      !contains(ask, right) &&
      !wrong.some((option) => contains(stories, option)) &&
      !unsupportedIn(ask).length &&
      ![ask, right, ...wrong].some(isUnsafe),
  );
  if (valid.length < QUIZ_LENGTH) throw new Rejected('unsupported');
  return valid.slice(0, QUIZ_LENGTH).map(({ ask, right, wrong }) => {
    const correctIndex = randomInt(QUIZ_OPTIONS);
    return {
      ask,
      correctIndex,
      options: [...wrong.slice(0, correctIndex), right, ...wrong.slice(correctIndex)],
    };
  });
}
