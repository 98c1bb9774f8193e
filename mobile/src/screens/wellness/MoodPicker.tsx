import { type Mood, MOODS } from '@home-safety/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button, FieldFrame, Icon, makeStyles, Stack, Text, Touchable, useTheme } from '../../components';
import { t } from '../../i18n';

const FACE_SIZE = 44;

const MOUTHS: Record<Mood, string> = {
  1: 'M14 35 Q24 22 34 35 M11 16 L18 13 M37 16 L30 13',
  2: 'M16 33 Q24 27 32 33',
  3: 'M16 31 H32',
  4: 'M16 29 Q24 36 32 29',
  5: 'M14 27 H34 A10 10 0 0 1 14 27 Z',
};

function Face({ mood, ink }: { mood: Mood; ink: string }): ReactElement {
  return (
    <Svg width={FACE_SIZE} height={FACE_SIZE} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={22} fill="none" stroke={ink} strokeWidth={3} />
      <Circle cx={17} cy={20} r={2.6} fill={ink} />
      <Circle cx={31} cy={20} r={2.6} fill={ink} />
      <Path
        d={MOUTHS[mood]}
        fill="none"
        stroke={ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood | null) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame label={t('checkIn.mood')}>
      <Stack gap="sm" role="radiogroup" aria-label={t('checkIn.mood')}>
        {[...MOODS].reverse().map((mood) => {
          const checked = mood === value;
          const ink = checked ? 'onBrand' : 'brand';
          return (
            <Touchable
              key={mood}
              role="radio"
              name={t(`mood.${mood}`)}
              checked={checked}
              onPress={() => onChange(mood)}
              style={[styles.choice, checked && styles.chosen]}
            >
              <Face mood={mood} ink={colors[ink]} />
              <Text variant="heading" color={ink} beside={2 * FACE_SIZE} style={styles.word}>
                {t(`mood.${mood}`)}
              </Text>
              {checked && !isLargeText && <Icon name="check-circle" color={ink} />}
            </Touchable>
          );
        })}
      </Stack>
      {value !== null && (
        <Button variant="tinted" label={t('checkIn.mood.clear')} onPress={() => onChange(null)} />
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.edge,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
  word: { flex: 1 },
}));
