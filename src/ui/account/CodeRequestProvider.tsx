import { useMutation } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useState } from 'react';

import { useSession } from '@/providers/SessionProvider';
import { useRequiredContext } from '@/providers/useRequiredContext';

export interface CodeRequest {
  email: string;
  sentAtMs: number;
}

const CodeRequestContext = createContext<
  [CodeRequest | null, (request: CodeRequest) => void] | null
>(null);

/** Holds the latest request for a sign-in code, which keeps the address out of route URLs. */
export function CodeRequestProvider({ children }: PropsWithChildren) {
  const state = useState<CodeRequest | null>(null);
  return <CodeRequestContext value={state}>{children}</CodeRequestContext>;
}

function useCodeRequestState() {
  return useRequiredContext(CodeRequestContext, 'CodeRequestProvider');
}

export function useCodeRequest(): CodeRequest | null {
  const [request] = useCodeRequestState();
  return request;
}

export function useSendCode() {
  const session = useSession();
  const [, setRequest] = useCodeRequestState();
  return useMutation({
    mutationFn: (email: string) => session.sendCode(email),
    onSuccess: (_, email) => setRequest({ email, sentAtMs: Date.now() }),
  });
}
