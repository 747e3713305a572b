import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@/store/hooks';
import { RoundButton } from './Button';
import { Note } from './States';
import { Headline, Type } from './Type';

export function OfflineNote({ children }: { children?: string }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  return isOnline ? null : <Note icon="wifi-off">{children ?? t('common.offline')}</Note>;
}

export function BackButton({ look }: { look?: 'overPicture' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <RoundButton icon="arrow-left" look={look} label={t('common.back')} onPress={navigation.goBack} />;
}

interface PageTitleProps {
  label?: string;
  title: string;
  aside?: ReactNode;
}

export function PageTitle({ label, title, aside }: PageTitleProps) {
  return (
    <View className="gap-1">
      {(label || aside) && (
        <View className="min-h-11 flex-row items-center gap-3">
          <Type variant="label" tone="link" className="flex-1">
            {label}
          </Type>
          {aside}
        </View>
      )}
      <Headline>{title}</Headline>
    </View>
  );
}

/** Paper that stays clear of the status bar. */
export function Paper({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}

interface PageProps {
  /** Shows a way back; tabs have none. */
  back?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ back, footer, children }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Paper>
      {back && (
        <View className="px-5 pb-1 pt-3">
          <BackButton />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View className="gap-6 px-5 pt-3" style={{ paddingBottom: 32 + (back && !footer ? bottom : 0) }}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={{ paddingBottom: bottom }}>{footer}</View>}
    </Paper>
  );
}
