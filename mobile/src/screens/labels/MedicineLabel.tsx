import { type LabelRef, medicineKind } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Card, Heading, Loading, Notice, Stack, Text, useConfirm } from '../../components';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { refreshLabel, type RefreshResult, setMedicineLabel, useLabelNotes } from '../../store/labels';
import { useRecord } from '../../store/records';
import { AdviceDisclaimer } from './AdviceDisclaimer';
import { LabelOverview } from './LabelOverview';

interface MedicineLabelProps {
  medicineId: string;
  label: LabelRef | null;
}

/** The label part of a medicine's screen. */
export function MedicineLabel({ medicineId, label }: MedicineLabelProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack>
      <AdviceDisclaimer />
      <Heading kind="section">{t('labels.notes.title')}</Heading>
      {label ? (
        <AttachedLabel key={label.setId} medicineId={medicineId} label={label} />
      ) : (
        <Card>
          <Text>{t('labels.notes.none')}</Text>
          <Button
            variant="tinted"
            icon="search"
            label={t('labels.find')}
            onPress={() => navigation.navigate('FindLabel', { medicineId })}
          />
        </Card>
      )}
    </Stack>
  );
}

function AttachedLabel({ medicineId, label }: { medicineId: string; label: LabelRef }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const notes = useLabelNotes(label.setId);
  const name = useRecord(medicineKind, medicineId)?.identity.name ?? '';
  const [refresh, setRefresh] = useState<RefreshResult | 'checking' | null>(null);
  if (notes === 'loading') return <Loading />;

  async function check(): Promise<void> {
    setRefresh('checking');
    setRefresh(await dispatch(refreshLabel(label.setId)));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('labels.remove.title'),
      message: t('labels.remove.message'),
      confirmLabel: t('labels.remove.confirm'),
      danger: true,
    });
    if (agreed) await dispatch(setMedicineLabel(medicineId, { name, label: null }));
  }

  const actions = (
    <>
      <Button
        variant="tinted"
        icon="refresh-cw"
        label={t(notes === 'missing' ? 'labels.notes.fetch' : 'labels.refresh')}
        busy={refresh === 'checking'}
        onPress={check}
      />
      {refresh && refresh !== 'checking' && <RefreshNotice result={refresh} />}
      <Button variant="tinted" icon="x-circle" label={t('labels.remove')} onPress={remove} />
    </>
  );
  if (notes !== 'missing')
    return (
      <LabelOverview medicineId={medicineId} notes={notes}>
        {actions}
      </LabelOverview>
    );
  return (
    <>
      <Text>{t('labels.notes.missing', { product: label.product })}</Text>
      {actions}
    </>
  );
}

function RefreshNotice({ result }: { result: RefreshResult }): ReactElement {
  if ('problem' in result)
    return <Notice live tone="amber" message={t(`labels.problem.${result.problem}`)} />;
  const isFresh = result.outcome === 'newer' || result.outcome === 'current';
  return <Notice live tone={isFresh ? 'green' : 'amber'} message={t(`labels.refresh.${result.outcome}`)} />;
}
