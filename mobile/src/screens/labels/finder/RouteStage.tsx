import type { LabelRef, NameSuggestion } from '@home-safety/domain';
import { type ReactElement, useState } from 'react';
import { Button, Row, RowGroup } from '../../../components';
import { t } from '../../../i18n';
import { lookUpRoutes, useLookup } from '../../../store/labels';
import { routeInWords } from '../labelWords';
import { LookupStatus } from '../LookupStatus';
import { ProductStage } from './ProductStage';
import { NoLabelButton, Stage } from './Stage';

interface RouteStageProps {
  name: NameSuggestion;
  onOtherName: () => void;
  onDone: (label: LabelRef | null) => unknown;
}

/** Asked only when one name covers products that are used in different ways, such as tablets and eye drops. */
export function RouteStage({ name, onOtherName, onDone }: RouteStageProps): ReactElement {
  const lookup = useLookup(lookUpRoutes, name);
  const [answer, setAnswer] = useState<{ route: string | null } | null>(null);
  const routes = lookup.status === 'found' ? lookup.value : null;
  const otherName = (
    <Button variant="tinted" icon="rotate-ccw" label={t('labels.find.backToNames')} onPress={onOtherName} />
  );

  if (answer || (routes && routes.length < 2))
    return <ProductStage name={name} route={answer?.route ?? null} otherName={otherName} onDone={onDone} />;
  return (
    <Stage title={routes ? t('labels.find.route', { name: name.name }) : t('labels.find.product')}>
      <LookupStatus lookup={lookup} />
      {routes && (
        <RowGroup>
          {routes.map((route) => (
            <Row key={route} title={routeInWords(route)} onPress={() => setAnswer({ route })} />
          ))}
          <Row title={t('labels.find.routeUnsure')} onPress={() => setAnswer({ route: null })} />
        </RowGroup>
      )}
      {routes && otherName}
      <NoLabelButton hasChoices={routes !== null} onPress={() => onDone(null)} />
    </Stage>
  );
}
