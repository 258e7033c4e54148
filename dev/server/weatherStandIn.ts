import {createServer, type ServerResponse} from 'node:http';
import {closeHttpServer, listenOnLoopback, LOOPBACK_HOST} from './listen';

const HOUR_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:00$/;
const KMH_PER_MS = 3.6;

const sendJson = (response: ServerResponse, status: number, body: object) =>
  response
    .writeHead(status, {'Content-Type': 'application/json'})
    .end(JSON.stringify(body));

/** Answers one hour of Open-Meteo's `/v1/forecast`, written from its API description. */
export class WeatherStandIn {
  /** The query of every request, oldest first. */
  readonly queries: URLSearchParams[] = [];
  behavior: 'answer' | 'fail' | 'hang' = 'answer';
  /** By Open-Meteo's variable names; wind is in m/s. Null means no data. */
  values: Record<string, number | null> = {
    temperature_2m: 18.4,
    pressure_msl: 1016.2,
    wind_speed_10m: 3.5,
    weather_code: 2,
  };
  url = '';

  private readonly server = createServer((request, response) => {
    const {pathname, searchParams} = new URL(request.url ?? '', this.url);
    this.queries.push(searchParams);
    if (this.behavior === 'fail') {
      sendJson(response, 429, {error: true, reason: 'Request limit exceeded'});
    } else if (pathname !== '/v1/forecast' || !this.isValid(searchParams)) {
      sendJson(response, 400, {error: true, reason: 'Invalid request'});
    } else if (this.behavior === 'answer') {
      sendJson(response, 200, {hourly: this.createHourlySeries(searchParams)});
    }
  });

  async start(): Promise<void> {
    this.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.server)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.server);
  }

  private isValid(query: URLSearchParams): boolean {
    return (
      Math.abs(parseFloat(query.get('latitude') ?? '')) <= 90 &&
      Math.abs(parseFloat(query.get('longitude') ?? '')) <= 180 &&
      HOUR_PATTERN.test(query.get('start_hour') ?? '') &&
      query.get('end_hour') === query.get('start_hour') &&
      (query.get('hourly') ?? '').split(',').every(name => name in this.values)
    );
  }

  private createHourlySeries(query: URLSearchParams): object {
    const {wind_speed_10m: windMs} = this.values;
    const windFactor = query.get('wind_speed_unit') === 'ms' ? 1 : KMH_PER_MS;
    const values: WeatherStandIn['values'] = {
      ...this.values,
      wind_speed_10m: windMs && windMs * windFactor,
    };
    const names = (query.get('hourly') ?? '').split(',');
    return {
      time: [query.get('start_hour')],
      ...Object.fromEntries(names.map(name => [name, [values[name]]])),
    };
  }
}
