import type { City } from '@city-stories/contract';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { Medal } from '@/shared/art/Medal';
import { OfflineNote, PageTitle, Paper } from '@/shared/ui/Page';
import { NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';
import { Constellation } from './Constellation';
import { usePassport } from './usePassport';

function MedalTile({ city, isLocked }: { city: City; isLocked: boolean }) {
  const { t } = useTranslation();
  const go = useGo();
  const name = useLocalize()(city.name);
  return (
    <Pressable
      role="button"
      aria-label={t(isLocked ? 'passport.lockedMedal' : 'passport.medal', { city: name })}
      onPress={() => go.medal(city.id)}
      className="items-center gap-2 px-1 pb-5 active:opacity-70"
    >
      <Medal cityId={city.id} scene={city.scene} name={name} size={92} locked={isLocked} />
      <Type variant="small" tone={isLocked ? 'quiet' : 'print'} className="text-center">
        {name}
      </Type>
    </Pressable>
  );
}

export function PassportScreen() {
  const { t } = useTranslation();
  const { count, stamped, medals, query } = usePassport();
  return (
    <Paper>
      <FlashList
        data={medals}
        numColumns={3}
        renderItem={({ item }) => <MedalTile {...item} />}
        keyExtractor={({ city }) => city.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-5 px-5 pb-6 pt-3">
            <PageTitle
              label={t('tabs.Passport')}
              title={count ? t('passport.title', { count }) : t('passport.noneTitle')}
            />
            <OfflineNote />
            <View
              role="img"
              aria-label={t('passport.constellation')}
              className="aspect-[2] overflow-hidden rounded-card bg-live"
            >
              <Constellation stars={stamped} />
            </View>
            <Type tone="quiet">{t('passport.howTo')}</Type>
            {!medals.length && <NotYet query={query} />}
          </View>
        }
      />
    </Paper>
  );
}
