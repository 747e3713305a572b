import { NEARBY_RADIUS_M, UNLOCK_RADIUS_M } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { AroundMap } from '@/shared/map/Maps';
import { showAlert } from '@/shared/ui/alerts';
import { Button } from '@/shared/ui/Button';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { RowGroup } from '@/shared/ui/Rows';
import { Blank, Note, NotYet, Waiting } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { HereCard } from './HereCard';
import { LandmarkRow } from './LandmarkRow';
import { isPrecise } from './unlocking';
import { useNearby } from './useNearby';

function Around() {
  const { t } = useTranslation();
  const go = useGo();
  const { fix, trouble, retry, query, sightings, here, isOpen } = useNearby();
  const search = (
    <Button look="outline" icon="search" label={t('nearby.search')} onPress={() => go.tab('Explore')} />
  );
  // A web page cannot open the browser's settings, so it says where they are.
  const openSettings = () =>
    Platform.OS === 'web' ? showAlert(t('nearby.browserSettings')) : Linking.openSettings();

  if (trouble) {
    return (
      <Blank title={t(`nearby.${trouble}Title`)} body={t(`nearby.${trouble}Body`)}>
        {trouble === 'denied' && (
          <Button icon="settings" label={t('nearby.openSettings')} onPress={openSettings} />
        )}
        <Button look="outline" icon="refresh-cw" label={t('common.retry')} onPress={retry} />
        {search}
      </Blank>
    );
  }
  if (!fix) return <Waiting label={t('nearby.locating')} />;
  if (!sightings) return <NotYet query={query} />;
  if (!sightings.length) {
    return (
      <Blank title={t('nearby.noneTitle')} body={t('nearby.noneBody')}>
        {search}
      </Blank>
    );
  }

  const pins = sightings.map(({ landmark }) => ({
    ...landmark,
    title: landmark.name,
    isOpen: isOpen(landmark),
  }));
  return (
    <>
      {here && <HereCard landmark={here} />}
      {!isPrecise(fix) && <Note icon="crosshair">{t('nearby.vague')}</Note>}
      <View
        role="img"
        aria-label={t('nearby.map')}
        className="h-64 overflow-hidden rounded-card border border-rule bg-card"
      >
        <AroundMap centre={fix} radiusM={NEARBY_RADIUS_M} pins={pins} />
      </View>
      <Type tone="quiet">{t('nearby.howToUnlock', { metres: UNLOCK_RADIUS_M })}</Type>
      <RowGroup>
        {sightings.map(({ landmark, metres }, index) => (
          <LandmarkRow key={landmark.id} landmark={landmark} seen={{ number: index + 1, metres }} />
        ))}
      </RowGroup>
    </>
  );
}

export function NearbyScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <PageTitle label={t('tabs.Nearby')} title={t('nearby.title')} />
      <OfflineNote />
      <Around />
      <Type variant="small" tone="quiet">
        {t('nearby.privacy')}
      </Type>
    </Page>
  );
}
