import type { ReactElement } from 'react';
import { makeStyles } from '../context/ThemeContext';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

/** It is always in view, so its words stop growing at two lines. */
const LARGEST_WORDS = 24;

export function EmergencyButton({
  number,
  onPress,
}: {
  number: string;
  onPress: PressHandler;
}): ReactElement {
  const styles = useStyles();
  const label = `${t('common.emergency')} ${number}`;
  return (
    <Touchable role="button" name={label} onPress={onPress} style={styles.button}>
      <Icon name="phone-call" color="onEmergency" size={26} />
      <Text variant="strong" color="onEmergency" align="center" maxSize={LARGEST_WORDS} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: target.large,
    paddingVertical: 4,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.emergencyEdge,
    backgroundColor: colors.emergency,
    boxShadow: colors.emergencyHalo,
  },
  label: { flex: 1 },
}));
