import type { AccountView } from '@home-safety/domain';
import type { ReactElement } from 'react';
import { useLoaderData } from 'react-router';
import { AccountPage } from './AccountPage';
import { WelcomePage } from './WelcomePage';

export function FrontPage(): ReactElement {
  const account = useLoaderData<AccountView | null>();
  return account ? <AccountPage account={account} /> : <WelcomePage />;
}
