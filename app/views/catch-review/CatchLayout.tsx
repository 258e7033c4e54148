import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {PAGE_MARGIN} from '../../helpers/theme';
import type {CatchProps} from './CatchLoader';
import {CatchMedia} from './CatchMedia';
import {CatchStatus} from './CatchStatus';

const styles = StyleSheet.create({
  sections: {gap: 24, padding: PAGE_MARGIN},
});

interface CatchLayoutProps extends CatchProps {
  children: ReactNode;
  footer: ReactNode;
}

/** The page that Catch Review and Catch Detail share: media, status, sections and actions. */
export const CatchLayout = ({fish, children, footer}: CatchLayoutProps) => (
  <Screen padded={false} footer={footer}>
    <View>
      <CatchMedia fish={fish} />
      <CatchStatus fish={fish} />
    </View>
    <View style={styles.sections}>{children}</View>
  </Screen>
);
