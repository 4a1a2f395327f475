import type { ReactElement } from 'react';
import { goBack } from '@/lib/navigation';
import { SignInView } from '../components/SignInView';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  return <SignInView {...useSignIn(goBack)} />;
}
