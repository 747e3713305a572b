import type { City } from '@city-stories/contract';
import { View } from 'react-native';
import { CityScene } from '@/shared/art/CityScene';
import { Medal } from '@/shared/art/Medal';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';

export const CARD_PX = { width: 1080, height: 1920 };
export const CARD_POINTS = { width: 360, height: 640 };

/** The city, a title and the medal, and nothing about the person who shares it. */
export function ShareCard({ city, title }: { city: City; title: string }) {
  const text = useLocalize();
  const centred = { allowFontScaling: false, className: 'text-center' };
  return (
    <View className="bg-live" style={CARD_POINTS}>
      <View className="h-80">
        <CityScene cityId={city.id} scene={city.scene} />
      </View>
      <View className="-mt-14 flex-1 items-center justify-between px-6 pb-7">
        <Medal cityId={city.id} scene={city.scene} name={text(city.name)} size={150} />
        <View className="gap-2">
          <Type variant="label" tone="live-accent" {...centred}>
            {text(city.name)} · {text(city.countryName)}
          </Type>
          <Type variant="hero" tone="on-live" {...centred}>
            {title}
          </Type>
        </View>
        <Type variant="aside" tone="live-quiet" {...centred}>
          City Stories
        </Type>
      </View>
    </View>
  );
}
