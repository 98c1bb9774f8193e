import {
  activePeople,
  fieldMessages,
  type HelpWording,
  helpWordingSchema,
  type NewHelpRequest,
  sameValue,
} from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Field,
  Heading,
  Notice,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  useLeaveGuard,
} from '../../components';
import { t } from '../../i18n';
import { useOwnCircle } from '../../store/circle';
import { joinList, longDay } from '../../utils';
import { NobodyYet, NotForEmergencies } from './boardNotices';
import { DayChoice } from './DayChoice';
import { RequestBody } from './RequestBody';
import { useUserId } from './useUserId';

interface RequestFormProps {
  /** Its photo is on offer. */
  start: Omit<NewHelpRequest, 'id'>;
  isEditing?: boolean;
  /** Resolves to null once it is stored, or else to the reason why not. */
  onSubmit: (wording: HelpWording, withPhoto: boolean) => Promise<string | null>;
  onStored: () => void;
}

/** The preview and its few choices. A request that comes worded can be sent as it is, with one tap. */
export function RequestForm({
  start,
  isEditing = false,
  onSubmit,
  onStored,
}: RequestFormProps): ReactElement {
  const circle = useOwnCircle();
  const ownerId = useUserId();
  const [first] = useState<HelpWording>({
    title: start.title,
    details: start.details,
    neededBy: start.neededBy,
  });
  const [wording, setWording] = useState(first);
  const [withPhoto, setWithPhoto] = useState(isEditing);
  const typesFirst = isEditing || first.title === '';
  const [opened, setOpened] = useState({ words: false, day: false });
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const allowLeave = useLeaveGuard(!sameValue(wording, first));
  const names = activePeople(circle?.people ?? []).map(({ name }) => name);

  const submit = async (): Promise<void> => {
    const parsed = helpWordingSchema.safeParse(wording);
    setErrors(parsed.error ? fieldMessages(parsed.error) : {});
    if (!parsed.success) return setOpened({ ...opened, words: true });
    setIsBusy(true);
    const reason = await onSubmit(parsed.data, withPhoto);
    setIsBusy(false);
    setFailure(reason);
    if (reason !== null) return;
    allowLeave();
    onStored();
  };

  const field = (
    name: 'title' | 'details',
  ): { value: string; error?: string; onChangeText: (text: string) => void } => ({
    value: wording[name],
    error: errors[name],
    onChangeText: (text) => {
      setWording((before) => ({ ...before, [name]: text }));
      setErrors({});
    },
  });
  const words = (
    <Card>
      <Field multiline label={t('help.ask.titleLabel')} {...field('title')} />
      <Field
        multiline
        label={t('help.ask.detailsLabel')}
        hint={t('help.ask.detailsHint')}
        {...field('details')}
      />
    </Card>
  );
  const preview = wording.title.trim() !== '' && (
    <>
      <Heading kind="section">{t('help.ask.preview')}</Heading>
      <Card>
        <RequestBody
          ownerId={ownerId}
          request={{
            ...start,
            ...wording,
            title: wording.title.trim(),
            details: wording.details.trim(),
            photoKey: withPhoto ? start.photoKey : null,
          }}
        />
      </Card>
    </>
  );
  const audience =
    names.length > 0 ? t('help.ask.audience', { names: joinList(names) }) : t('help.ask.audienceUnnamed');

  return (
    <Screen
      title={t(isEditing ? 'help.do.edit' : 'help.do.ask')}
      subtitle={audience}
      footer={
        <Button
          icon={isEditing ? 'check' : 'send'}
          label={t(isEditing ? 'common.save' : 'help.ask.send')}
          busy={isBusy}
          onPress={submit}
        />
      }
    >
      {start.photoKey && (
        <RowGroup>
          <SwitchRow icon="camera" title={t('help.ask.photo')} value={withPhoto} onChange={setWithPhoto} />
        </RowGroup>
      )}
      {typesFirst ? words : preview}
      <RowGroup>
        <Row
          icon="calendar"
          title={t('help.ask.neededBy')}
          detail={wording.neededBy ? longDay(wording.neededBy) : t('help.day.none')}
          expanded={opened.day}
          onPress={() => setOpened({ ...opened, day: !opened.day })}
        />
      </RowGroup>
      {opened.day && (
        <DayChoice
          label={t('help.ask.whichDay')}
          value={wording.neededBy}
          onChange={(neededBy) => setWording({ ...wording, neededBy })}
        />
      )}
      {typesFirst && preview}
      {!typesFirst && opened.words && words}
      {!typesFirst && !opened.words && (
        <Button
          variant="tinted"
          icon="edit-2"
          label={t('help.ask.reword')}
          onPress={() => setOpened({ ...opened, words: true })}
        />
      )}
      {circle && <NobodyYet circle={circle} />}
      {failure ? <Notice tone="red" message={failure} /> : null}
      <NotForEmergencies />
    </Screen>
  );
}
