import { canMark, type Dose, sameValue } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { type IconName, Row, Tag } from '../../components';
import { t } from '../../i18n';
import { clockTime } from '../../utils';
import { stateTagOf } from './words';

interface DoseRowProps {
  dose: Dose;
  now: number;
  /** Under "Later today", where an unmarked dose needs no tag. */
  upcoming?: boolean;
}

const iconOf = ({ time }: Dose): IconName => (time >= '05:00' && time < '18:00' ? 'sun' : 'moon');

function DoseRowBody({ dose, now, upcoming }: DoseRowProps): ReactElement {
  const navigation = useNavigation();
  const tag = stateTagOf(dose, now);
  const detail = `${clockTime(dose.dueAt)}\n${dose.doseText}`;
  return (
    <Row
      title={dose.name}
      detail={detail}
      name={t('medicines.history.row', { name: dose.name, detail, state: tag.label })}
      icon={upcoming ? iconOf(dose) : undefined}
      onPress={
        canMark(dose.day, now) ? () => navigation.navigate('Doses', { doseIds: [dose.id] }) : undefined
      }
    >
      {(dose.answer || !upcoming) && <Tag {...tag} />}
    </Row>
  );
}

export const DoseRow = memo(DoseRowBody, sameValue);
