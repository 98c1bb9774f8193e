import { type HelpNote, helpNoteBodySchema, type HelpRequest } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Field,
  Heading,
  Notice,
  Quote,
  Text,
  useConfirm,
  useLeaveGuard,
} from '../../components';
import { t } from '../../i18n';
import { type CircleView, useWaiting } from '../../store/circle';
import { actOnRequest, type RequestRef, writeNote } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { timeAgo, useNow } from '../../utils';
import { actionProblemText } from './useRequestActions';
import { useUserId } from './useUserId';
import { WaitingNote } from './WaitingCard';

function NoteCard({
  circle,
  about,
  note,
}: {
  circle: CircleView;
  about: RequestRef;
  note: HelpNote;
}): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const when = timeAgo(note.at, useNow());
  const isOwn = note.authorId === useUserId();
  const [failure, setFailure] = useState<string | null>(null);
  const label = t('help.notes.remove');

  const remove = async (): Promise<void> => {
    const title = circle.isMine
      ? t('help.notes.removeTitle')
      : t('help.notes.removeTitleIn', { name: circle.ownerName });
    if (!(await confirm({ title, message: note.body, confirmLabel: label, danger: true }))) return;
    const outcome = await dispatch(actOnRequest(about, { type: 'removeNote', id: note.id }));
    setFailure(outcome.ok ? null : actionProblemText(outcome.problem));
  };

  return (
    <Card>
      <Text color="quiet">
        {isOwn ? t('help.notes.byYou', { when }) : t('help.notes.by', { name: note.authorName, when })}
      </Text>
      <Quote>{note.body}</Quote>
      {(isOwn || circle.isMine) && (
        <Button
          variant="tinted"
          hug="end"
          label={label}
          name={t('help.named', { label, title: note.body })}
          onPress={remove}
        />
      )}
      {failure && <Notice tone="red" message={failure} />}
    </Card>
  );
}

/** The field is above the notes and the newest is first, so a note that arrives never moves what is being typed. */
export function RequestNotes(props: {
  circle: CircleView;
  request: HelpRequest;
  autoFocus: boolean;
}): ReactElement {
  const { circle, request, autoFocus } = props;
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const about = { circleId: circle.id, requestId: request.id };
  const waiting = useWaiting('helpAction').filter(
    ({ id, payload }) => payload.requestId === request.id && !request.notes.some((note) => note.id === id),
  );
  useLeaveGuard(typed.trim() !== '');

  const send = async (): Promise<void> => {
    const body = helpNoteBodySchema.safeParse(typed);
    setError(body.error?.issues[0]?.message);
    if (body.success && (await dispatch(writeNote(about, body.data)))) setTyped('');
  };

  return (
    <>
      <Heading kind="section">{t('help.notes.title')}</Heading>
      <Card>
        <Field
          multiline
          autoFocus={autoFocus}
          label={t('help.notes.label')}
          hint={circle.isMine ? t('help.notes.hintMine') : t('help.notes.hint', { name: circle.ownerName })}
          value={typed}
          error={error}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
        />
        <Button variant="outline" icon="send" label={t('help.notes.send')} onPress={send} />
      </Card>
      {waiting.map((item) => (
        <WaitingNote key={item.id} item={item} />
      ))}
      {[...request.notes].reverse().map((note) => (
        <NoteCard key={note.id} circle={circle} about={about} note={note} />
      ))}
    </>
  );
}
