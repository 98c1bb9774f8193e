import type { ReactElement } from 'react';
import { Stack } from '../../components';
import { Photo } from './Photo';
import { PhotoButtons, type PhotoButtonsProps } from './PhotoButtons';

export function PhotoField({ name, ...buttons }: PhotoButtonsProps & { name: string }): ReactElement {
  return (
    <Stack>
      {buttons.photoKey && <Photo photoKey={buttons.photoKey} name={name} />}
      <PhotoButtons {...buttons} />
    </Stack>
  );
}
