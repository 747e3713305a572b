import type { City } from '@city-stories/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View, type HostInstance } from 'react-native';
import { sharePicture } from '@/shared/platform/sharing';
import { showAlert } from '@/shared/ui/alerts';
import { Button, RoundButton } from '@/shared/ui/Button';
import { CARD_POINTS, CARD_PX, ShareCard } from './ShareCard';

/** Draws the card off screen, at its full size in pixels on any display, and hands it to the share sheet. */
export function ShareCardButton({ city, title, round }: { city: City; title: string; round?: boolean }) {
  const { t } = useTranslation();
  const frame = useRef<HostInstance>(null);
  const [isSharing, setSharing] = useState(false);
  const [width, height] = [CARD_PX.width / PixelRatio.get(), CARD_PX.height / PixelRatio.get()];
  const Trigger = round ? RoundButton : Button;

  async function share() {
    // One frame, for the card to be drawn after its layout.
    await new Promise(requestAnimationFrame);
    if (!frame.current) return;
    await sharePicture({
      view: frame.current,
      widthPx: CARD_PX.width,
      heightPx: CARD_PX.height,
      name: city.id,
    }).catch(() => showAlert(t('share.failed')));
    setSharing(false);
  }

  return (
    <View>
      <Trigger icon="share" label={t('common.share')} busy={isSharing} onPress={() => setSharing(true)} />
      {isSharing && (
        <View aria-hidden className="absolute" style={{ left: -2 * CARD_PX.width }}>
          <View
            ref={frame}
            testID="share-card"
            collapsable={false}
            onLayout={share}
            style={{ width, height }}
          >
            <View
              style={{
                ...CARD_POINTS,
                transformOrigin: 'top left',
                transform: [{ scale: width / CARD_POINTS.width }],
              }}
            >
              <ShareCard city={city} title={title} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
