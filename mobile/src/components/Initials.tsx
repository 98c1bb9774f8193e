import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { t } from '../i18n';
import { firstName } from '../utils/listWords';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

/** The first letter of a name in a circle. The name itself always stands beside it. */
export function Initials({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [letter = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, styles.filled]}>
      <Text variant="subtitle" color="brand" maxSize={36}>
        {letter.toUpperCase()}
      </Text>
    </View>
  );
}

export interface PeopleStripProps {
  people: readonly { id: string; name: string }[];
  onPressPerson: (id: string) => unknown;
  /** Adds the dashed Invite at the end. */
  onInvite?: PressHandler;
}

/** Wraps onto more lines, so that nobody is hidden behind a swipe. */
export function PeopleStrip({ people, onPressPerson, onInvite }: PeopleStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {people.map(({ id, name }) => (
        <Touchable key={id} role="button" name={name} onPress={() => onPressPerson(id)} style={styles.person}>
          <Initials name={name} />
          <Text>{firstName(name)}</Text>
        </Touchable>
      ))}
      {onInvite && (
        <Touchable role="button" name={t('common.invite')} onPress={onInvite} style={styles.person}>
          <View style={[styles.circle, styles.dashed]}>
            <Icon name="plus" color="brand" />
          </View>
          <Text>{t('common.invite')}</Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target }) => ({
  circle: {
    width: target.regular + 4,
    height: target.regular + 4,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.tones.brand.tint },
  dashed: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.edge },
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
  person: { alignItems: 'center', gap: space.xs, maxWidth: '100%', borderRadius: radius.input },
}));
