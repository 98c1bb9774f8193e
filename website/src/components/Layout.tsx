import type { ReactElement } from 'react';
import { Link, Outlet } from 'react-router';
import { t } from '../i18n';

export function Layout(): ReactElement {
  return (
    <div className="site stack">
      <header>
        <Link to="/" className="brand inline">
          <img src="/favicon.png" alt="" width={48} height={48} />
          {t('site.name')}
        </Link>
      </header>
      <Outlet />
      <footer className="quiet">{t('site.notMedical')}</footer>
    </div>
  );
}
