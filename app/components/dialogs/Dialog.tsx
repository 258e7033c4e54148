import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {CORNER_RADIUS, createStylesHook} from '../../helpers/theme';
import {Text} from '../Text';
import {Overlay} from './Overlay';

const useStyles = createStylesHook(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {gap: 20, padding: 20},
  texts: {gap: 8},
}));

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** The dialog's controls, which must include a button that closes it. */
  children: ReactNode;
}

/** A centred dialog, open for as long as it is rendered. */
export const Dialog = ({title, message, onClose, children}: DialogProps) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
};
