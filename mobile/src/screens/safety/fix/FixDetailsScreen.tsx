import { safetyQuestion } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Button, Card, Inline, Screen, Tag, Text } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { placeFix, selectPlan, selectPriority, useFix } from '../../../store/safety';
import { announce } from '../../../utils';
import { HelperTag } from '../../help/onFix';
import { useRoomNamer } from '../roomWords';
import { AfterFinishing, AskAboutFix, FinishButton } from './FixActions';
import { FixPhotos } from './FixPhotos';
import { FixSteps } from './FixSteps';
import { DangerTag, DoerTag, StatusTag } from './FixTags';

export function FixDetailsScreen({ navigation, route }: ScreenProps<'FixDetails'>): ReactElement {
  const { fixId } = route.params;
  const dispatch = useAppDispatch();
  const fix = useFix(fixId);
  const priority = useAppSelector((state) => selectPriority(state, fixId));
  const count = useAppSelector((state) => selectPlan(state).length);
  const nameOf = useRoomNamer();
  if (!fix) return <Screen title={t('safety.fix.gone')} subtitle={t('safety.fix.goneHint')} />;

  const room = nameOf(fix.roomId);
  const question = safetyQuestion(fix.questionId);
  const isOpen = fix.status === 'open';
  const moveToTop = async (): Promise<void> => {
    if (await dispatch(placeFix(fixId, 1))) announce(t('safety.plan.moved', { priority: 1, count }));
  };

  return (
    <Screen
      above={room}
      title={fix.title}
      scrollKey={fix.status}
      footer={isOpen && <FinishButton fix={fix} room={room} status="done" />}
    >
      <Inline wrap gap="sm">
        {isOpen ? <DangerTag fix={fix} /> : <StatusTag fix={fix} />}
        <HelperTag kind="fix" id={fixId} />
        {isOpen && <DoerTag fix={fix} />}
        {isOpen && question && <Tag tone="neutral" label={t(`safety.size.${question.size}`)} />}
      </Inline>
      {!isOpen && <AfterFinishing fix={fix} room={room} />}
      {question && <FixSteps question={question} />}
      {isOpen && <AskAboutFix fix={fix} room={room} />}
      <FixPhotos fix={fix} />
      {isOpen && (
        <Card>
          <Text color="quiet">{t('safety.fix.place', { priority, count })}</Text>
          {count > 1 && (
            <Button
              variant="tinted"
              icon="chevrons-up"
              label={t('safety.fix.toTop')}
              disabled={priority === 1}
              onPress={moveToTop}
            />
          )}
          {fix.questionId === null && (
            <Button
              variant="tinted"
              icon="edit-2"
              label={t('safety.fix.edit')}
              onPress={() => navigation.navigate('OwnFix', { fixId })}
            />
          )}
          <FinishButton fix={fix} room={room} status="dismissed" />
        </Card>
      )}
    </Screen>
  );
}
