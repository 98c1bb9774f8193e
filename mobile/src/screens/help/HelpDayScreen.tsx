import { type ReactElement, useState } from 'react';
import { Button, Notice } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCircle } from '../../store/circle';
import { actOnRequest } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { announce, useToday } from '../../utils';
import { CircleScreen } from './CircleScreen';
import { DayChoice } from './DayChoice';
import { neededByLine } from './requestWords';
import { actionProblemText } from './useRequestActions';

export function HelpDayScreen({ navigation, route: { params } }: ScreenProps<'HelpDay'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const circle = useCircle(params.circleId);
  const request = circle?.requests.find(({ id }) => id === params.requestId);
  const [day, setDay] = useState(request?.claim?.day ?? null);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const neededBy = request?.neededBy;

  const save = async (): Promise<void> => {
    setIsSaving(true);
    const outcome = await dispatch(actOnRequest(params, { type: 'plan', day }));
    setIsSaving(false);
    if (!outcome.ok) return setFailure(actionProblemText(outcome.problem));
    announce(t('help.said.saved'));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <CircleScreen
      circleId={params.circleId}
      title={t('help.day.title')}
      subtitle={request?.title}
      footer={<Button label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <DayChoice
        label={t('help.day.label')}
        hint={neededBy ? neededByLine(neededBy, today) : undefined}
        value={day}
        onChange={setDay}
      />
      {circle && day && neededBy && day > neededBy && (
        <Notice tone="amber" live message={t('help.day.tooLate', { name: circle.ownerName })} />
      )}
      {failure && <Notice tone="red" message={failure} />}
    </CircleScreen>
  );
}
