import type { ReactElement } from 'react';
import { leavePage } from '@/components/Page';
import { SignInView } from '../components/SignInView';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  return <SignInView {...useSignIn(leavePage)} />;
}
