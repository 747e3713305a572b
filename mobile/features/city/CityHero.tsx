import type { City } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/shared/ui/Button';
import { Poster } from '@/shared/ui/Poster';
import { Type } from '@/shared/ui/Type';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { favouriteToggled } from '../account/accountSlice';
import { useLocalize } from '../settings/useLanguage';
import { shareLink } from '../share/shareLink';

export function CityHero({ city }: { city: City }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useLocalize();
  const isFavourite = useAppSelector((state) => state.account.favourites.includes(city.id));
  return (
    <View>
      <Poster city={city} className="min-h-96">
        <Type variant="label" tone="on-live">
          {text(city.countryName)}
          {city.source === 'ai' ? ` · ${t('city.aiWritten')}` : ''}
        </Type>
        <Type variant="screen" tone="on-live" role="heading" testID="city-name">
          {text(city.name)}
        </Type>
        <Type variant="aside" tone="on-live">
          {text(city.tagline)}
        </Type>
      </Poster>
      <View className="absolute right-5 top-3 flex-row gap-2">
        <RoundButton
          look="overPicture"
          icon={isFavourite ? 'solid-heart' : 'heart'}
          label={t(isFavourite ? 'city.unfavourite' : 'city.favourite')}
          onPress={() => dispatch(favouriteToggled(city.id))}
        />
        <RoundButton
          look="overPicture"
          icon="share"
          label={t('common.share')}
          onPress={() => shareLink(t('city.invitation', { city: text(city.name) }), `/city/${city.id}`)}
        />
      </View>
    </View>
  );
}
