import {Inject, Injectable, Logger} from '@nestjs/common';
import {
  roundWeatherCoordinate,
  type Weather,
} from '@tailspan/core/catches/weather';
import axios from 'axios';
import {array, number, object} from 'yup';
import {getErrorCode} from '../logging/getErrorCode';
import {SETTINGS, type Settings} from '../settings/settings';
import {describeWeatherCode} from './weatherCodes';

const REQUEST_TIMEOUT_MS = 5000;
const HOUR_MS = 60 * 60 * 1000;

const seriesSchema = array(number().required()).required().min(1);

const hourlySchema = object({
  temperature_2m: seriesSchema,
  pressure_msl: seriesSchema,
  wind_speed_10m: seriesSchema,
  weather_code: seriesSchema,
}).required();

/** Formats the nearest UTC hour as `2027-01-07T19:00`. */
const formatNearestHour = (time: Date): string =>
  new Date(Math.round(time.getTime() / HOUR_MS) * HOUR_MS)
    .toISOString()
    .slice(0, 16);

/** A client of Open-Meteo's forecast API. It reads the hourly series, the only one documented to have pressure. */
@Injectable()
export class WeatherService {
  private readonly logger = new Logger(WeatherService.name);

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  isConfigured(): boolean {
    return this.settings.WEATHER_URL !== undefined;
  }

  /** Resolves to null if the weather server is not configured, fails, or has no data. */
  async findWeather(
    lat: number,
    lon: number,
    time: Date,
  ): Promise<Weather | null> {
    if (!this.isConfigured()) {
      return null;
    }
    try {
      return await this.requestWeather(lat, lon, formatNearestHour(time));
    } catch (error) {
      // The error holds the request, and so the coordinates.
      this.logger.warn({
        msg: 'Weather lookup failed',
        code: getErrorCode(error) ?? 'invalid_response',
      });
      return null;
    }
  }

  private async requestWeather(
    lat: number,
    lon: number,
    hour: string,
  ): Promise<Weather> {
    const {data} = await axios.get(`${this.settings.WEATHER_URL}/v1/forecast`, {
      params: {
        latitude: roundWeatherCoordinate(lat),
        longitude: roundWeatherCoordinate(lon),
        hourly: Object.keys(hourlySchema.fields).join(','),
        wind_speed_unit: 'ms',
        start_hour: hour,
        end_hour: hour,
        apikey: this.settings.WEATHER_API_KEY,
      },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const hourly = hourlySchema.validateSync(data.hourly);
    return {
      tempC: hourly.temperature_2m[0],
      pressureHpa: hourly.pressure_msl[0],
      windMs: hourly.wind_speed_10m[0],
      description: describeWeatherCode(hourly.weather_code[0]),
    };
  }
}
