import type { ScriptLine } from '@city-stories/contract';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { useServices } from '@/services/context';
import { Type, type TypeProps } from '@/shared/ui/Type';
import { usePlayer } from '../player/usePlayer';

interface ParagraphProps extends Pick<TypeProps, 'onLayout'> {
  chapterId: string;
  script: ScriptLine[];
  paragraph: number;
}

/** Marks the sentence being spoken, and plays from any that is tapped. */
export function Paragraph({ chapterId, script, paragraph, onLayout }: ParagraphProps) {
  const { player } = useServices();
  const spoken = usePlayer(({ chapterId: playing, sentence }) =>
    playing === chapterId && script[sentence]?.paragraph === paragraph ? sentence : undefined,
  );
  return (
    <Type variant="story" testID="paragraph" onLayout={onLayout}>
      {script.map(
        (line, index) =>
          line.paragraph === paragraph && (
            <Fragment key={index}>
              <Text
                suppressHighlighting
                testID={index === spoken ? 'spoken-sentence' : 'sentence'}
                className={index === spoken ? 'bg-spoken' : 'bg-transparent'}
                onPress={() => player.play(chapterId, index)}
              >
                {line.text}
              </Text>{' '}
            </Fragment>
          ),
      )}
    </Type>
  );
}
