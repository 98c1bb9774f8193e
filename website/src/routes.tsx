import type { AccountView } from '@home-safety/domain';
import { redirect, type RouteObject } from 'react-router';
import { fetchAccount } from './api/account';
import { Layout } from './components';
import { ChangePasswordPage } from './pages/ChangePasswordPage';
import { DeletionPage } from './pages/DeletionPage';
import { FrontPage } from './pages/FrontPage';
import { InviteCodePage } from './pages/InviteCodePage';
import { JoinPage, loadInvite } from './pages/JoinPage';
import { LoadingPage, NotFoundPage, ProblemPage } from './pages/problemPages';
import { ResetPasswordPage } from './pages/ResetPasswordPage';
import { SignInPage } from './pages/SignInPage';
import { SignUpPage } from './pages/SignUpPage';

async function accountOrSignIn(): Promise<AccountView | Response> {
  return (await fetchAccount()) ?? redirect('/sign-in');
}

export const routes: RouteObject[] = [
  {
    Component: Layout,
    children: [
      {
        ErrorBoundary: ProblemPage,
        HydrateFallback: LoadingPage,
        children: [
          { path: '/', Component: FrontPage, loader: fetchAccount },
          { path: '/sign-up', Component: SignUpPage },
          { path: '/sign-in', Component: SignInPage },
          { path: '/join', Component: InviteCodePage },
          { path: '/join/:code', Component: JoinPage, loader: loadInvite },
          { path: '/reset', Component: ResetPasswordPage },
          { path: '/password', Component: ChangePasswordPage, loader: accountOrSignIn },
          { path: '/delete', Component: DeletionPage, loader: accountOrSignIn },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
];
