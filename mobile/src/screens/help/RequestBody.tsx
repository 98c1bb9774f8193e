import type { NewHelpRequest } from '@home-safety/domain';
import type { ReactElement, ReactNode } from 'react';
import { Heading, Notice, Quote, Stack, Text } from '../../components';
import { t } from '../../i18n';
import { useToday } from '../../utils';
import { Photo } from '../photos';
import { neededByLine } from './requestWords';

interface RequestBodyProps {
  request: Omit<NewHelpRequest, 'id'>;
  ownerId: string;
  /** Lines about its progress. */
  children?: ReactNode;
}

/** All that a request carries. The preview and the helpers' view are this one part, so they cannot differ. */
export function RequestBody({ request, ownerId, children }: RequestBodyProps): ReactElement {
  const today = useToday();
  const { title, details, neededBy, subject, photoKey } = request;
  return (
    <>
      <Heading>{title}</Heading>
      {(subject?.room || neededBy || children) && (
        <Stack gap="xs">
          {subject?.room ? <Text color="quiet">{subject.room}</Text> : null}
          {neededBy && <Text color="quiet">{neededByLine(neededBy, today)}</Text>}
          {children}
        </Stack>
      )}
      {subject?.urgent && (
        <Notice tone="red" live={false} icon="alert-triangle" message={t('help.request.urgent')} />
      )}
      {details ? <Quote>{details}</Quote> : null}
      {subject && subject.steps.length > 0 && (
        <Stack gap="sm">
          <Text variant="strong">{t('help.request.steps')}</Text>
          {subject.steps.map((step, index) => (
            <Text key={step}>{t('help.request.step', { number: index + 1, step })}</Text>
          ))}
        </Stack>
      )}
      {photoKey && <Photo ownerId={ownerId} photoKey={photoKey} name={t('help.request.photo')} />}
    </>
  );
}
