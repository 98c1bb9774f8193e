import { Fragment, type ReactElement } from 'react';

/** Keeps an email address inside `text` whole where it fits a line, and otherwise wraps it at `@` and dots. */
export function Wrappable({ text }: { text: string }): ReactElement {
  const [before, address = '', ...after] = text.split(/(\S+@\S+)/);
  return (
    <>
      {before}
      <span className="address">
        {address.split(/(?=[@.]\w)/).map((piece, index) => (
          <Fragment key={index}>
            {piece}
            <wbr />
          </Fragment>
        ))}
      </span>
      {after.join('')}
    </>
  );
}
