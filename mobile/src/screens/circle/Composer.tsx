import { type CirclePerson, type NewPost, newPostSchema, type PostContent } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, Card, Field, MultiChoices, Notice, Screen, Text, useLeaveGuard } from '../../components';
import { newId } from '../../device/ids';
import { t } from '../../i18n';
import type { Routes } from '../../navigation/routes';
import { sendOrWait } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';
import { audienceText } from './personWords';
import { PostBody, PostHeader } from './PostBody';

export interface DraftProps {
  title: string;
  circleId: string;
  /** Everyone who may be sent this type of post. */
  people: readonly CirclePerson[];
}

interface ComposerProps extends DraftProps {
  /** Undefined until `children` have produced something to share. */
  content: PostContent | undefined;
  /** A post that the server turned down, to be mended and sent under the same id. */
  refused?: NewPost;
  onSent?: () => void;
  children?: ReactNode;
}

/** Words and recipients, then a preview. What is previewed is frozen, and is exactly what is sent. */
export function Composer({
  title,
  circleId,
  people,
  content,
  refused,
  onSent,
  children,
}: ComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const [id] = useState(() => refused?.id ?? newId());
  const [body, setBody] = useState(refused?.body ?? '');
  const [chosenIds, setChosenIds] = useState(refused?.recipientIds ?? people.map((person) => person.id));
  const [wasTried, setTried] = useState(false);
  const [previewed, setPreviewed] = useState<NewPost>();
  const hasNewPhoto = !refused && content?.type === 'photo';
  const allowLeave = useLeaveGuard(body !== (refused?.body ?? '') || hasNewPhoto);

  const recipientIds = people.map((person) => person.id).filter((personId) => chosenIds.includes(personId));
  const post = newPostSchema.safeParse({ id, content, body, recipientIds });
  const errors = wasTried && post.error ? z.flattenError(post.error).fieldErrors : {};

  const preview = (): void => {
    setTried(true);
    setPreviewed(post.data);
  };

  const send = async (payload: NewPost): Promise<void> => {
    if (!(await dispatch(sendOrWait({ kind: 'post', payload })))) return;
    onSent?.();
    allowLeave();
    navigation.popTo('Feed');
  };

  if (previewed) {
    const edit = (): void => setPreviewed(undefined);
    return (
      <Screen
        key="preview"
        title={t('share.preview')}
        subtitle={t('share.preview.subtitle')}
        onBack={edit}
        footer={<Button large icon="send" label={t('share.send')} onPress={() => send(previewed)} />}
      >
        <Card testID="preview">
          <PostHeader type={previewed.content.type} detail={audienceText(previewed.recipientIds, people)} />
          <PostBody circleId={circleId} content={previewed.content} body={previewed.body} />
        </Card>
        <Text color="quiet">{t('share.preview.notAlert')}</Text>
        <Button variant="tinted" icon="edit-2" label={t('share.change')} onPress={edit} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={content && <Button icon="eye" label={t('share.preview')} onPress={preview} />}
    >
      {children}
      {errors.content && <Notice tone="red" message={t('problem.failed')} />}
      {content && (
        <Card>
          <MultiChoices
            stacked
            label={t('share.who')}
            hint={content.type === 'location' ? t('share.who.location') : undefined}
            options={people.map((person) => ({ value: person.id, label: person.name }))}
            values={recipientIds}
            onChange={setChosenIds}
            error={errors.recipientIds?.[0]}
          />
          <Field
            multiline
            label={t('share.words')}
            value={body}
            onChangeText={setBody}
            error={errors.body?.[0]}
          />
        </Card>
      )}
    </Screen>
  );
}
