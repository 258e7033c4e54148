import type {Weather} from '@tailspan/core/catches/weather';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {Text} from '../../components/Text';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useAccountContext} from '../../session/hooks';
import {lookUpWeather} from '../../sync/catches/lookUpWeather';
import type {CatchProps} from './CatchLoader';
import {messages, weatherMessages} from './messages';

const WeatherReport = ({tempC, windMs, pressureHpa, description}: Weather) => {
  const intl = useIntl();
  const {formatTemperature, formatSpeed, formatPressure} = useUnitFormat();
  return (
    <View accessible>
      <Text variant="heading">{`${formatTemperature(tempC)} · ${intl.formatMessage(weatherMessages[description])}`}</Text>
      <Text>
        {intl.formatMessage(messages.weatherDetails, {
          wind: formatSpeed(windMs),
          pressure: formatPressure(pressureHpa),
        })}
      </Text>
      <Text variant="caption" color="secondaryText">
        {intl.formatMessage(messages.weatherCredit)}
      </Text>
    </View>
  );
};

export const CatchWeather = ({fish}: CatchProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const [requestWeather, isRequesting] = useAsyncAction(() =>
    lookUpWeather(context, fish.id),
  );
  const title = intl.formatMessage(messages.weather);

  if (fish.weather) {
    return (
      <Section title={title}>
        <WeatherReport {...fish.weather} />
      </Section>
    );
  }
  if (fish.lat === null) {
    return (
      <Section
        title={title}
        description={intl.formatMessage(messages.weatherNeedsLocation)}
      />
    );
  }
  return (
    <Section
      title={title}
      description={intl.formatMessage(messages.weatherMissing)}>
      <Button
        variant="secondary"
        icon="cloud"
        label={intl.formatMessage(messages.lookUpWeather)}
        loading={isRequesting}
        onPress={requestWeather}
      />
    </Section>
  );
};
