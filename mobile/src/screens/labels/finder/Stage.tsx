import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button, Heading, Stack } from '../../../components';
import { RevealContext } from '../../../components/reveal';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { t } from '../../../i18n';

/** One question of the finder. It takes the place of the last, so it brings itself into view. */
export function Stage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const reveal = useContext(RevealContext);
  const stage = useRef<View>(null);
  useAnnouncement(title);
  useEffect(() => reveal(stage.current), [reveal, title]);
  return (
    <View ref={stage} collapsable={false}>
      <Stack>
        <Heading>{title}</Heading>
        {children}
      </Stack>
    </View>
  );
}

/** The way out that every stage has, so that the medicine can always be saved. */
export function NoLabelButton({
  hasChoices,
  onPress,
}: {
  hasChoices: boolean;
  onPress: () => unknown;
}): ReactElement {
  return (
    <Button
      variant="outline"
      label={t(hasChoices ? 'labels.find.none' : 'labels.find.skip')}
      onPress={onPress}
    />
  );
}
