import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from './Button';
import { Type } from './Type';

interface SheetProps {
  title: string;
  intro?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The app's one modal surface. It is open for as long as it is mounted. */
export function Sheet({ title, intro, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-20 flex-1" />
        <View className="w-full max-w-[560px] shrink self-center rounded-t-sheet bg-page">
          <View className="flex-row items-center gap-3 px-5 pt-5">
            <Type variant="hero" role="heading" className="flex-1">
              {title}
            </Type>
            <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
              {intro ? <Type tone="quiet">{intro}</Type> : null}
              {children}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
