import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ArrowLeft } from 'react-feather';
import { t } from '../i18n';
import { LinkButton } from './Button';
import { Wrappable } from './Wrappable';

interface PageProps {
  title: string;
  lead?: string;
  /** Shows Back, which leads to the front page. */
  back?: boolean;
  children?: ReactNode;
}

export function Page({ title, lead, back, children }: PageProps): ReactElement {
  const heading = useRef<HTMLHeadingElement>(null);
  // Moving the focus is how a screen reader learns that the page changed.
  useEffect(() => {
    heading.current?.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [title]);
  return (
    <main className="stack">
      <title>{`${title} · ${t('site.name')}`}</title>
      {back && (
        <div className="inline">
          <LinkButton to="/" label={t('site.back')} icon={ArrowLeft} variant="outline" />
        </div>
      )}
      <div className="stack close">
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
        {lead && (
          <p className="quiet">
            <Wrappable text={lead} />
          </p>
        )}
      </div>
      {children}
    </main>
  );
}
