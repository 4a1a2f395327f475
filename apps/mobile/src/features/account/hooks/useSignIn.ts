import { emailField } from '@rail/shared/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { errorText, serverErrorCodeOf } from '@/api/errors';
import { requestSignInCode, signInWithCode } from '../accountApi';
import { useEmailDraft } from '@/storage/emailDraft';

export interface SignInModel {
  emailDraft: string;
  /** Where a code went. Null while the address is being asked for. */
  sentTo: string | null;
  sending: boolean;
  sendError: string | undefined;
  resent: boolean;
  verifying: boolean;
  codeError: string | undefined;
  setEmail: (email: string) => void;
  send: (email: string) => void;
  /** For a rider whose app was closed while they read their mail. Absent without an address. */
  skipSending: (() => void) | undefined;
  verifyCode: (code: string) => void;
  changeAddress: () => void;
}

export function useSignIn(onSignedIn: () => void): SignInModel {
  const emailDraft = useEmailDraft();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [resent, setResent] = useState(false);
  const verify = useMutation({ mutationFn: (code: string) => signInWithCode(sentTo!, code) });
  const send = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_done, email) => {
      setResent(sentTo !== null);
      setSentTo(email);
      verify.reset();
    },
    // The last mail is still good, so the rider goes on to enter its code.
    onError: (error, email) => serverErrorCodeOf(error) === 'code_already_sent' && setSentTo(email),
  });
  const goTo = (email: string | null): void => {
    send.reset();
    verify.reset();
    setResent(false);
    setSentTo(email);
  };
  const address = emailField.safeParse(emailDraft).data;
  return {
    emailDraft,
    sentTo,
    sending: send.isPending,
    sendError: send.error ? errorText(send.error) : undefined,
    resent: resent && send.isSuccess,
    verifying: verify.isPending,
    codeError: verify.error ? errorText(verify.error) : undefined,
    setEmail: (email) => useEmailDraft.setState(email),
    send: send.mutate,
    skipSending: address ? () => goTo(address) : undefined,
    // Given here, the callback is dropped if the rider has left the screen meanwhile.
    verifyCode: (code) => verify.mutate(code, { onSuccess: onSignedIn }),
    changeAddress: () => goTo(null),
  };
}
