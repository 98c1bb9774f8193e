import { type ClockTime, readTypedTime, type TypedTime } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Card, Choices, Field, Pair, Screen } from '../../../components';
import { t } from '../../../i18n';

const HALVES = ['am', 'pm'] as const;

/** Any time at all, typed on the number pad: a wheel is too fine for a shaking hand. */
export function OtherTime({ onDone }: { onDone: (time?: ClockTime) => void }): ReactElement {
  const [typed, setTyped] = useState<TypedTime>({ hour: '', minutes: '', half: null });
  const [hasTried, setTried] = useState(false);
  const reading = readTypedTime(typed);
  const problems = hasTried ? reading.problems : undefined;
  const add = (): void => (reading.problems ? setTried(true) : onDone(reading.time));

  return (
    <Screen
      title={t('medicines.edit.otherTime')}
      onBack={() => onDone()}
      footer={<Button label={t('medicines.edit.otherTime.add')} onPress={add} />}
    >
      <Card>
        <Pair>
          {(['hour', 'minutes'] as const).map((part) => (
            <Field
              key={part}
              label={t(`medicines.edit.otherTime.${part}`)}
              inputMode="numeric"
              value={typed[part]}
              error={problems?.[part]}
              onChangeText={(text) => setTyped({ ...typed, [part]: text })}
            />
          ))}
        </Pair>
        <Choices
          stacked
          label={t('medicines.edit.otherTime.half')}
          options={HALVES.map((value) => ({ value, label: t(`medicines.edit.otherTime.${value}`) }))}
          value={typed.half}
          error={problems?.half}
          onChange={(half) => setTyped({ ...typed, half })}
        />
      </Card>
    </Screen>
  );
}
