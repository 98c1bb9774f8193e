import type { ReactElement } from 'react';
import { Stack } from '../../components';
import { Photo } from './Photo';
import { PhotoButtons, type PhotoButtonsProps } from './PhotoButtons';

export function PhotoField(props: PhotoButtonsProps): ReactElement {
  const { photoKey, name } = props;
  return (
    <Stack>
      {photoKey && <Photo photoKey={photoKey} name={name} />}
      <PhotoButtons {...props} />
    </Stack>
  );
}
