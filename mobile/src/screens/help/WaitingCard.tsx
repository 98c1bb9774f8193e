import type { ReactElement, ReactNode } from 'react';
import { Button, Card, Notice, Tag, Text, useConfirm } from '../../components';
import { t } from '../../i18n';
import { cancelWaiting, retryWaiting, type Waiting, type WaitingOf } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';

const TAGS = {
  sending: { key: 'help.waiting.sending', tone: 'brand', icon: 'send' },
  waiting: { key: 'help.waiting.waiting', tone: 'amber', icon: 'clock' },
  stale: { key: 'help.waiting.waiting', tone: 'amber', icon: 'clock' },
  refused: { key: 'help.waiting.refused', tone: 'red', icon: 'alert-circle' },
} as const;

export function WaitingTag({ item }: { item: Waiting }): ReactElement {
  const { key, tone, icon } = TAGS[item.state];
  return <Tag label={t(key)} tone={tone} icon={icon} />;
}

interface WaitingCardProps {
  item: Waiting;
  title: string;
  /** More of the draft, or a way to change it. */
  children?: ReactNode;
  onCanceled?: () => void;
}

/** Something that the server does not have yet: why not, and the ways on. */
export function WaitingCard({ item, title, children, onCanceled }: WaitingCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const retryLabel = t(item.state === 'stale' ? 'help.waiting.sendAnyway' : 'common.tryAgain');

  const cancel = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('help.waiting.cancelTitle'),
      message: title,
      confirmLabel: t('help.waiting.cancelConfirm'),
      cancelLabel: t('help.waiting.keep'),
      danger: true,
    });
    if (!agreed) return;
    onCanceled?.();
    await dispatch(cancelWaiting(item.id));
  };

  return (
    <Card>
      <WaitingTag item={item} />
      <Text variant="heading">{title}</Text>
      {item.state === 'waiting' && <Notice tone="amber" live message={t('common.offlineWillSend')} />}
      {item.state === 'stale' && <Notice tone="amber" message={t('help.waiting.stale')} />}
      {item.state === 'refused' && <Notice tone="red" message={item.message ?? t('problem.failed')} />}
      {children}
      {(item.state === 'refused' || item.state === 'stale') && (
        <Button
          variant="outline"
          label={retryLabel}
          name={t('help.named', { label: retryLabel, title })}
          onPress={() => dispatch(retryWaiting(item.id))}
        />
      )}
      <Button
        variant="tinted"
        label={t('help.waiting.cancel')}
        name={t('help.named', { label: t('help.waiting.cancel'), title })}
        onPress={cancel}
      />
    </Card>
  );
}

export function WaitingNote({ item }: { item: WaitingOf<'helpAction'> }): ReactElement | null {
  const { action } = item.payload;
  return action.type === 'note' ? <WaitingCard item={item} title={action.body} /> : null;
}
