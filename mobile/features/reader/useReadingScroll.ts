import type { ScriptLine } from '@city-stories/contract';
import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance, ScrollViewProps } from 'react-native';
import { useServices } from '@/services/context';
import { scrollTargetFor, sentenceBox, type Box } from './readingPosition';

/** After the reader's own scrolling, the text is left where they put it for this long. */
const HANDS_OFF_MS = 6000;
/** Scroll events this soon after we moved the text are ours. */
const OWN_SCROLL_MS = 1200;
/** Flicking straight to the end is not reading. */
const SHORTEST_READ_MS = 8000;

/** Keeps the spoken sentence in view, and notices when the reader has scrolled through the text themselves. */
export function useReadingScroll(chapterId: string, script: ScriptLine[], onReadToEnd: () => void) {
  const { player } = useServices();
  const scrollView = useRef<ScrollViewInstance>(null);
  const page = useRef({
    view: { y: 0, height: 0 },
    textY: 0,
    paragraphs: new Map<number, Box>(),
    openedAt: Date.now(),
    followedAt: 0,
    scrolledAt: 0,
    finishing: undefined as ReturnType<typeof setTimeout> | undefined,
  }).current;

  useEffect(() => () => clearTimeout(page.finishing), [page]);

  useEffect(() => {
    let followed: number | undefined;
    return player.subscribe(() => {
      const { chapterId: playing, status, sentence } = player.getState();
      const isHandsOff = Date.now() - page.scrolledAt < HANDS_OFF_MS;
      if (playing !== chapterId || status !== 'playing' || sentence === followed || isHandsOff) return;
      followed = sentence;
      const paragraph = page.paragraphs.get(script[sentence]?.paragraph ?? -1);
      const box = paragraph && sentenceBox(script, sentence, { ...paragraph, y: page.textY + paragraph.y });
      const y = box && scrollTargetFor(box, page.view);
      if (y === undefined) return;
      page.followedAt = Date.now();
      scrollView.current?.scrollTo({ y });
    });
  }, [player, page, chapterId, script]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => void (page.view.height = nativeEvent.layout.height),
    onScrollBeginDrag: () => void (page.followedAt = 0),
    onScroll({ nativeEvent }) {
      page.view.y = nativeEvent.contentOffset.y;
      if (Date.now() - page.followedAt < OWN_SCROLL_MS) return;
      page.scrolledAt = Date.now();
      const last = page.paragraphs.get(script.at(-1)?.paragraph ?? 0);
      if (last && page.view.y + page.view.height >= page.textY + last.y + last.height) {
        page.finishing ??= setTimeout(onReadToEnd, page.openedAt + SHORTEST_READ_MS - Date.now());
      }
    },
  };

  return {
    scrollView,
    scrollProps,
    onTextLayout: ({ nativeEvent }: LayoutChangeEvent) => void (page.textY = nativeEvent.layout.y),
    onParagraphLayout: (paragraph: number, box: Box) => void page.paragraphs.set(paragraph, box),
  };
}
