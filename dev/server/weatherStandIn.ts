import {createServer, type ServerResponse} from 'node:http';
import {closeHttpServer, listenOnLoopback, LOOPBACK_HOST} from './listen';

const HOUR_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:00$/;

const getHourlyValues = (query: URLSearchParams): Record<string, number> => ({
  temperature_2m: 18.4,
  pressure_msl: 1016.2,
  wind_speed_10m: query.get('wind_speed_unit') === 'ms' ? 3.5 : 12.6,
  weather_code: 2,
});

const listVariableNames = (query: URLSearchParams): string[] =>
  (query.get('hourly') ?? '').split(',');

const isValidQuery = (query: URLSearchParams): boolean =>
  Math.abs(parseFloat(query.get('latitude') ?? '')) <= 90 &&
  Math.abs(parseFloat(query.get('longitude') ?? '')) <= 180 &&
  HOUR_PATTERN.test(query.get('start_hour') ?? '') &&
  query.get('end_hour') === query.get('start_hour') &&
  listVariableNames(query).every(name => name in getHourlyValues(query));

const createForecast = (query: URLSearchParams, hasData: boolean): object => ({
  hourly: {
    time: [query.get('start_hour')],
    ...Object.fromEntries(
      listVariableNames(query).map(name => [
        name,
        [hasData ? getHourlyValues(query)[name] : null],
      ]),
    ),
  },
});

const sendJson = (response: ServerResponse, status: number, body: object) =>
  response
    .writeHead(status, {'Content-Type': 'application/json'})
    .end(JSON.stringify(body));

/** Answers one hour of Open-Meteo's `/v1/forecast`, written from its API description. */
export class WeatherStandIn {
  /** The query of every request, oldest first. */
  readonly queries: URLSearchParams[] = [];
  behavior: 'answer' | 'empty' | 'fail' | 'hang' = 'answer';
  url = '';

  private readonly heldAnswers: Array<() => void> = [];

  private readonly server = createServer((request, response) => {
    const {pathname, searchParams: query} = new URL(
      request.url ?? '',
      this.url,
    );
    const sendForecast = () =>
      sendJson(response, 200, createForecast(query, this.behavior !== 'empty'));
    this.queries.push(query);
    if (pathname !== '/v1/forecast' || !isValidQuery(query)) {
      sendJson(response, 400, {error: true, reason: 'Invalid request'});
    } else if (this.behavior === 'fail') {
      sendJson(response, 429, {error: true, reason: 'Request limit exceeded'});
    } else if (this.behavior === 'hang') {
      this.heldAnswers.push(sendForecast);
    } else {
      sendForecast();
    }
  });

  async start(): Promise<void> {
    this.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.server)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.server);
  }

  answerHeldRequests(): void {
    this.heldAnswers.splice(0).forEach(sendForecast => sendForecast());
  }
}
