import { canMark, dosesAround, findDoses } from '@home-safety/domain';
import { type ReactElement, useEffect } from 'react';
import { Button, Heading, Notice, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { markDoses, selectMedicineRecords } from '../../store/medicines';
import { screenRequested } from '../../store/screenRequestSlice';
import { selectHasOwnPlan, selectIsSignedIn } from '../../store/session/selectors';
import { announce, useNow } from '../../utils';
import { CallPharmacyButton } from '../pharmacy/CallPharmacyButton';
import { DoseGroups, mayBeMissed } from './DoseGroups';

/** The doses of one reminder. It needs no session, so it also stands in for the list once that has ended. */
export function DosesScreen({ route, navigation }: ScreenProps<'Doses'>): ReactElement {
  const { doseIds } = route.params;
  const store = useAppStore();
  const records = useAppSelector(selectMedicineRecords);
  const canOpenList = useAppSelector((state) => selectIsSignedIn(state) && selectHasOwnPlan(state));
  const now = useNow();
  const doses = findDoses(records, doseIds);
  const open = doses.filter((dose) => !dose.answer && canMark(dose.day, now));
  const others =
    canOpenList && doses.length > 0
      ? []
      : dosesAround(records, now).filter(({ id }) => !doseIds.includes(id));

  // A launch from a reminder may be what finds the session ended, and that replaces the whole stack.
  useEffect(() => {
    const { ended } = store.getState().session;
    return () => {
      if (store.getState().session.ended !== ended)
        store.dispatch(screenRequested({ name: 'Doses', params: { doseIds } }));
    };
  }, [store, doseIds]);

  async function markAll(): Promise<void> {
    const ids = open.map(({ id }) => id);
    if (await store.dispatch(markDoses(ids, 'taken'))) announce(t('medicines.allTaken'));
  }

  return (
    <Screen
      title={t('medicines.doses.title', { count: doses.length + others.length })}
      scrollKey={doseIds.join()}
    >
      {doseIds.length > 0 && doses.length === 0 && <Notice message={t('medicines.doses.gone')} />}
      <DoseGroups doses={doses} now={now} />
      {/* After the cards, so that every name and dose has been seen first. */}
      {doses.length > 1 && (
        <Button large label={t('medicines.allTaken')} disabled={open.length === 0} onPress={markAll} />
      )}
      {!doses.some((dose) => mayBeMissed(dose, now)) && (
        <CallPharmacyButton medicineId={doses.length === 1 ? doses[0]?.medicineId : undefined} />
      )}
      {doses.length > 0 && others.length > 0 && <Heading>{t('medicines.doses.rest')}</Heading>}
      <DoseGroups doses={others} now={now} />
      {canOpenList && (
        <Button variant="tinted" label={t('medicines.all')} onPress={() => navigation.popTo('Medicines')} />
      )}
    </Screen>
  );
}
