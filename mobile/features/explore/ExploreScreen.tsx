import { MAX_QUERY_LENGTH, type City, type GenerateRequest } from '@city-stories/contract';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/shared/ui/Field';
import { OfflineNote, PageTitle, Paper } from '@/shared/ui/Page';
import { Blank, NotYet } from '@/shared/ui/States';
import { CityTile } from '../library/CityTile';
import { GenerateOffer, QuotaLine } from './GenerateOffer';
import { GenerationSheet } from './GenerationSheet';
import { useSearch } from './useSearch';

const renderCity = ({ item, index }: { item: City; index: number }) => (
  <View className={`grow pb-3 ${index % 2 ? 'pl-1.5 pr-5' : 'pl-5 pr-1.5'}`}>
    <CityTile city={item} />
  </View>
);

export function ExploreScreen() {
  const { t } = useTranslation();
  const { typed, setTyped, term, cities, query, places } = useSearch();
  const [request, setRequest] = useState<GenerateRequest>();
  const closeRequest = useCallback(() => setRequest(undefined), []);

  return (
    <Paper>
      <View className="gap-3 px-5 pb-3 pt-6">
        <PageTitle title={t('explore.title')} />
        <Field
          hideLabel
          label={t('explore.search')}
          placeholder={t('explore.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
          inputMode="search"
          clearButtonMode="while-editing"
        />
        <OfflineNote>{t('explore.offline')}</OfflineNote>
        <QuotaLine />
      </View>
      <FlashList
        key={term ? 'results' : 'catalogue'}
        testID="city-list"
        data={cities}
        numColumns={2}
        renderItem={renderCity}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={
          <View className="gap-5 px-5 pb-8 pt-2">
            {!cities && <NotYet query={query} />}
            {cities?.length === 0 && <Blank title={t('explore.noneTitle')} body={t('explore.noneBody')} />}
            {cities && places && <GenerateOffer term={term} places={places} onChoose={setRequest} />}
          </View>
        }
      />
      {request && <GenerationSheet request={request} onClose={closeRequest} />}
    </Paper>
  );
}
