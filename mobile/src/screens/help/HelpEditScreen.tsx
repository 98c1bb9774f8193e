import { type ReactElement, useState } from 'react';
import { NothingYet, Screen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnCircle } from '../../store/circle';
import { actOnRequest } from '../../store/help';
import { useAppDispatch } from '../../store/hooks';
import { RequestForm } from './RequestForm';
import { actionProblemText } from './useRequestActions';
import { useUserId } from './useUserId';

export function HelpEditScreen({ navigation, route }: ScreenProps<'HelpEdit'>): ReactElement {
  const dispatch = useAppDispatch();
  const about = { circleId: useUserId(), requestId: route.params.requestId };
  const [request] = useState(useOwnCircle()?.requests.find(({ id }) => id === about.requestId));
  if (!request) {
    return (
      <Screen title={t('help.do.edit')}>
        <NothingYet icon="heart" title={t('help.request.gone')} />
      </Screen>
    );
  }
  return (
    <RequestForm
      isEditing
      start={request}
      onSubmit={async (wording, keepPhoto) => {
        const outcome = await dispatch(actOnRequest(about, { type: 'edit', wording, keepPhoto }));
        return outcome.ok ? null : actionProblemText(outcome.problem);
      }}
      onStored={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
