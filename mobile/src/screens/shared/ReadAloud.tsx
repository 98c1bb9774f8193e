import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button, type ButtonProps, Notice, Stack, Text } from '../../components';
import { speak, type SpeechEnd } from '../../device/speech';
import { t } from '../../i18n';

interface ReadAloudProps extends Pick<ButtonProps, 'variant'> {
  text: string;
  /** What is read, for screen readers, where a screen has several of these. */
  name?: string;
}

/** Stops by itself when its screen is left, when `text` changes, and when another one starts. */
export function ReadAloud({ text, name, variant = 'tinted' }: ReadAloudProps): ReactElement {
  const [state, setState] = useState<SpeechEnd | 'speaking'>('done');
  const stop = useRef<() => void>(undefined);
  useFocusEffect(useCallback(() => () => stop.current?.(), []));
  useEffect(() => () => stop.current?.(), [text]);

  const isSpeaking = state === 'speaking';
  const label = t(isSpeaking ? 'speech.stop' : 'speech.read');

  function toggle(): void {
    if (isSpeaking) return stop.current?.();
    setState('speaking');
    stop.current = speak(text, setState);
  }

  return (
    <Stack gap="sm">
      <Button
        variant={isSpeaking ? 'outline' : variant}
        icon={isSpeaking ? 'square' : 'volume-2'}
        label={label}
        name={name ? `${label}: ${name}` : label}
        onPress={toggle}
      />
      {isSpeaking && (
        <Text color="quiet">{t(Platform.OS === 'android' ? 'speech.volume' : 'speech.silentSwitch')}</Text>
      )}
      {state === 'failed' && <Notice tone="amber" live message={t('speech.failed')} />}
    </Stack>
  );
}
