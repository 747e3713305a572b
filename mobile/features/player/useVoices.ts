import { useAppSelector } from '@/store/hooks';
import { selectVoiceId } from '../account/accountSlice';
import { libraryApi } from '../library/libraryApi';
import { useLanguage } from '../settings/useLanguage';

export function useVoices() {
  const lang = useLanguage();
  const query = libraryApi.useVoicesQuery(lang);
  const voices = useAppSelector((state) => state.saved.voices[lang]);
  const voiceId = useAppSelector(selectVoiceId);
  const nameOf = (id: string) => voices?.find((voice) => voice.id === id)?.name;
  return { voices, voiceId, nameOf, query };
}
