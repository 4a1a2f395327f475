import { emailField } from '@rail/shared/calls/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { failureText, refusalCode } from '@/services/failure';
import { requestSignInCode, signInWithCode } from '../accountCalls';
import { useTypedEmail } from '../typedEmail';

export interface SignInModel {
  typedEmail: string;
  /** Where a code went. Null while the address is being asked for. */
  sentTo: string | null;
  sending: boolean;
  sendFailure: string | undefined;
  resent: boolean;
  checking: boolean;
  codeFailure: string | undefined;
  type: (email: string) => void;
  send: (email: string) => void;
  /** For a rider whose app was closed while they read their mail. Absent without an address. */
  skipSending: (() => void) | undefined;
  check: (code: string) => void;
  changeAddress: () => void;
}

export function useSignIn(onSignedIn: () => void): SignInModel {
  const typedEmail = useTypedEmail();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [resent, setResent] = useState(false);
  const check = useMutation({ mutationFn: (code: string) => signInWithCode(sentTo!, code) });
  const send = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_done, email) => {
      setResent(sentTo !== null);
      setSentTo(email);
      check.reset();
    },
    // The last mail is still good, so the rider goes on to enter its code.
    onError: (error, email) => refusalCode(error) === 'code_already_sent' && setSentTo(email),
  });
  const goTo = (email: string | null): void => {
    send.reset();
    check.reset();
    setResent(false);
    setSentTo(email);
  };
  const address = emailField.safeParse(typedEmail).data;
  return {
    typedEmail,
    sentTo,
    sending: send.isPending,
    sendFailure: send.error ? failureText(send.error) : undefined,
    resent: resent && send.isSuccess,
    checking: check.isPending,
    codeFailure: check.error ? failureText(check.error) : undefined,
    type: (email) => useTypedEmail.setState(email),
    send: send.mutate,
    skipSending: address ? () => goTo(address) : undefined,
    // Given here, the callback is dropped if the rider has left the screen meanwhile.
    check: (code) => check.mutate(code, { onSuccess: onSignedIn }),
    changeAddress: () => goTo(null),
  };
}
