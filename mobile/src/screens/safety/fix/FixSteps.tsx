import type { SafetyQuestion } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { Card, Heading, Stack, Text } from '../../../components';
import { t } from '../../../i18n';
import { ReadAloud } from '../../shared/ReadAloud';

export function FixSteps({ question: { fix, why, steps } }: { question: SafetyQuestion }): ReactElement {
  return (
    <Card>
      <Heading>{t('safety.fix.how')}</Heading>
      {steps.map((step, index) => (
        <Text key={step}>{t('safety.fix.step', { number: index + 1, step })}</Text>
      ))}
      <Stack gap="xs">
        <Heading kind="section">{t('safety.fix.why')}</Heading>
        <Text color="quiet">{why}</Text>
      </Stack>
      <ReadAloud text={[`${fix}.`, ...steps, why].join(' ')} />
    </Card>
  );
}
