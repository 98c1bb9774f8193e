import { CommonActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { newId } from '../../device/ids';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { sendOrWait } from '../../store/circle';
import { useAppDispatch } from '../../store/hooks';
import { RequestForm } from './RequestForm';
import { useUserId } from './useUserId';

export function HelpAskScreen({ navigation, route }: ScreenProps<'HelpAsk'>): ReactElement {
  const dispatch = useAppDispatch();
  const circleId = useUserId();
  const [id] = useState(newId);
  const { title = '', subject = null, photoKey = null } = route.params;

  // Back from the sent request leads to where the asking began, not into the form again.
  const showRequest = (): void => {
    const state = navigation.getState();
    const before = state.routes.filter(({ name }) => name !== 'HelpPick' && name !== 'HelpAsk');
    const routes = [
      ...before,
      { name: 'HelpRequest', params: { circleId, requestId: id, opening: 'justAsked' } },
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };

  return (
    <RequestForm
      start={{ title, details: '', neededBy: null, subject, photoKey }}
      onSubmit={async (wording, withPhoto) => {
        const payload = { ...wording, id, subject, photoKey: withPhoto ? photoKey : null };
        return (await dispatch(sendOrWait({ kind: 'helpRequest', payload })))
          ? null
          : t('help.ask.notStored');
      }}
      onStored={showRequest}
    />
  );
}
