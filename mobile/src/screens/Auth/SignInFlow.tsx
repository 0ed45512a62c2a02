import { useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '../../components/States';
import {
  clearCodeRequest,
  restoreCodeRequest,
  useCodeRequestStore,
} from '../../store/codeRequestStore';
import { resetStore } from '../../store/resetStore';
import { CodeScreen } from './CodeScreen';
import { SignInScreen } from './SignInScreen';

export function SignInFlow(): ReactElement {
  const codeRequest = useCodeRequestStore((state) => state.codeRequest);
  const [previousContact, setPreviousContact] = useState('');

  useEffect(() => {
    void restoreCodeRequest();
    return () => resetStore(useCodeRequestStore);
  }, []);

  if (codeRequest === undefined) return <LoadingState />;
  if (codeRequest === null) return <SignInScreen initialContact={previousContact} />;

  const editContact = (): void => {
    setPreviousContact(codeRequest.contact);
    void clearCodeRequest();
  };
  return <CodeScreen codeRequest={codeRequest} onBack={editContact} />;
}
