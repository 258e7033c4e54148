import {useIntl} from 'react-intl';
import {useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import {Section} from '../../components/forms/Section';
import {Text} from '../../components/Text';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';
import {
  BesideIllustration,
  LevelIllustration,
  SideOnIllustration,
  STEP_VIEW_BOX,
} from './StepIllustrations';

const MIN_STEP_WIDTH = 88;

const STEPS = [
  {message: messages.besideStep, Illustration: BesideIllustration},
  {message: messages.levelStep, Illustration: LevelIllustration},
  {message: messages.sideOnStep, Illustration: SideOnIllustration},
];

const useStyles = createStylesHook(colors => ({
  steps: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  step: {flexGrow: 1, gap: 4},
  illustration: {aspectRatio: 4 / 3, backgroundColor: colors.surface},
  number: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 18,
    backgroundColor: colors.text,
  },
}));

export const HowToGuide = () => {
  const styles = useStyles();
  const intl = useIntl();
  const {fontScale} = useWindowDimensions();

  return (
    <Section title={intl.formatMessage(messages.guideTitle)}>
      <View style={styles.steps}>
        {STEPS.map(({message, Illustration}, index) => (
          <View
            key={message.id}
            accessible
            style={[styles.step, {flexBasis: MIN_STEP_WIDTH * fontScale}]}>
            <View style={styles.illustration}>
              <Svg
                aria-hidden
                width="100%"
                height="100%"
                viewBox={STEP_VIEW_BOX}>
                <Illustration />
              </Svg>
              <Text
                variant="caption"
                bold
                centered
                color="background"
                allowFontScaling={false}
                style={styles.number}>
                {index + 1}
              </Text>
            </View>
            <Text variant="caption">{intl.formatMessage(message)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
};
