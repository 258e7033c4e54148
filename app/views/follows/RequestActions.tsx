import type {AnglerProfile} from '@tailspan/core/posts/post';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {PAGE_MARGIN} from '../../helpers/theme';
import {messages} from './messages';
import {useChangeRelationship} from './useChangeRelationship';

const styles = StyleSheet.create({
  actions: {paddingHorizontal: PAGE_MARGIN, paddingBottom: 16},
});

interface RequestActionsProps {
  angler: AnglerProfile;
}

export const RequestActions = ({angler}: RequestActionsProps) => {
  const intl = useIntl();
  const [changeRelationship, isChanging] = useChangeRelationship(angler);

  const getButtonProps = (action: 'accept' | 'decline') => {
    const label = intl.formatMessage(messages[action]);
    return {
      label,
      accessibilityLabel: intl.formatMessage(messages.actionLabel, {
        action: label,
        name: angler.displayName,
      }),
      disabled: isChanging,
      onPress: () => changeRelationship(action),
    };
  };

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button variant="secondary" {...getButtonProps('decline')} />
        <Button {...getButtonProps('accept')} />
      </ButtonRow>
    </View>
  );
};
