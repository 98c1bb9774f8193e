import { Fragment, type ReactElement } from 'react';

/** Lets an email address inside `text` wrap at its `@` and its dots. */
export function Wrappable({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split(/(?=[@.]\w)/).map((piece, index) => (
        <Fragment key={index}>
          {index > 0 && <wbr />}
          {piece}
        </Fragment>
      ))}
    </>
  );
}
