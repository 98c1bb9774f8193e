import type { Fix } from '@home-safety/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../../components';
import { useToday } from '../../../utils';
import { DangerTag, StatusTag } from './FixTags';
import { dangerWords, fixStatusWords } from './fixWords';

/** Opens the fix's details. */
export function FixRow({ fix, room }: { fix: Fix; room?: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isOpen = fix.status === 'open';
  const name = [fix.title, room, isOpen ? dangerWords(fix) : fixStatusWords(fix, today)]
    .filter(Boolean)
    .join(', ');
  return (
    <Row
      title={fix.title}
      detail={room}
      name={name}
      onPress={() => navigation.navigate('FixDetails', { fixId: fix.id })}
    >
      {isOpen ? <DangerTag fix={fix} /> : <StatusTag fix={fix} />}
    </Row>
  );
}
