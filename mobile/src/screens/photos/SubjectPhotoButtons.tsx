import type { ReactElement } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { attachPhoto } from '../../store/photos';
import { PhotoButtons, type PhotoButtonsProps } from './PhotoButtons';

/** For the photo of a check or a fix. */
export function SubjectPhotoButtons(props: Required<Omit<PhotoButtonsProps, 'onChange'>>): ReactElement {
  const dispatch = useAppDispatch();
  return <PhotoButtons {...props} onChange={(key) => dispatch(attachPhoto(props.subject, key))} />;
}
