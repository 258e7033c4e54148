import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import {useIntl} from 'react-intl';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from './Dialog';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the angler confirmed. */
export const useConfirm = (): Confirm =>
  useRequiredContext(ConfirmContext, 'ConfirmProvider');

export const ConfirmProvider = ({children}: PropsWithChildren) => {
  const intl = useIntl();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({...options, resolve})),
    [],
  );

  const resolveRequest = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}>
          <ButtonRow>
            <Button
              variant="secondary"
              label={
                request.cancelLabel ?? intl.formatMessage(commonMessages.cancel)
              }
              onPress={() => resolveRequest(false)}
            />
            <Button
              variant={request.destructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
};
