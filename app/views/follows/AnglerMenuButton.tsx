import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Sheet} from '../../components/dialogs/Sheet';
import {IconButton} from '../../components/IconButton';
import {AnglerMenu, type AnglerMenuProps} from './AnglerMenu';
import {messages} from './messages';

export const AnglerMenuButton = ({
  angler,
  postId,
}: Omit<AnglerMenuProps, 'onClose'>) => {
  const intl = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={intl.formatMessage(messages.options, {name: angler.displayName})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={angler.displayName} onClose={closeMenu}>
          <AnglerMenu angler={angler} postId={postId} onClose={closeMenu} />
        </Sheet>
      )}
    </>
  );
};
