import { parseDuelCode } from '@city-stories/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { Button } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/Field';
import { Sheet } from '@/shared/ui/Sheet';

export function DuelCodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();

  function join() {
    const code = parseDuelCode(typed);
    if (!code) return setRefused(typed);
    onClose();
    go.duel(code);
  }

  return (
    <Sheet title={t('duels.enterCode')} onClose={onClose}>
      <Field
        autoFocus
        label={t('duels.code')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={join}
        maxLength={500}
        autoCapitalize="characters"
        error={refused === typed ? t('failure.invalid_code') : undefined}
      />
      <Button label={t('duels.join')} onPress={join} />
    </Sheet>
  );
}
