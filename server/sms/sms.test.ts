import {createServer} from 'node:http';
import {Logger} from '@nestjs/common';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../../dev/server/listen';
import {
  PHONE_CODE_TEXT,
  UNKNOWN_NUMBER_TEXT,
} from '../accounts/sign-in-methods/phoneCodeText';
import {SmsService} from './sms.service';

const MESSAGE = {
  to: '+16125550142',
  text: '123456 is your code.',
  validityMinutes: 10,
};
const PASSWORD = 'p&ss=w+rd';

const logWarning = jest.spyOn(Logger.prototype, 'warn').mockImplementation();

const sendToGateway = async (text: string, status = 202) => {
  let requestUrl: URL;
  const gateway = createServer((request, response) => {
    requestUrl = new URL(request.url, 'http://localhost');
    response.writeHead(status).end();
  });
  const isAccepted = await new SmsService({
    SMS_GATEWAY_URL: `http://${LOOPBACK_HOST}:${await listenOnLoopback(gateway)}`,
    SMS_USERNAME: 'tailspan',
    SMS_PASSWORD: PASSWORD,
    SMS_FROM: 'Tailspan',
  } as any).sendSms({...MESSAGE, text});
  await closeHttpServer(gateway);
  return {isAccepted, query: Object.fromEntries(requestUrl.searchParams)};
};

test('the query carries each of Kannel’s parameters intact', async () => {
  const {query} = await sendToGateway(MESSAGE.text);

  expect(query).toEqual({
    username: 'tailspan',
    password: PASSWORD,
    from: 'Tailspan',
    to: MESSAGE.to,
    text: MESSAGE.text,
    charset: 'UTF-8',
    coding: '0',
    validity: '10',
  });
});

test.each([
  ['en', '0', 160],
  ['es', '2', 70],
])(
  'each text in %s uses coding %s and fits one SMS',
  async (language, expectedCoding, maxLength) => {
    const codeTexts = Object.values<any>(PHONE_CODE_TEXT[language]).map(
      formatText => formatText('123456'),
    );
    for (const text of [...codeTexts, UNKNOWN_NUMBER_TEXT[language]]) {
      const {query} = await sendToGateway(text);

      expect(query.coding).toBe(expectedCoding);
      expect(query.text.length).toBeLessThanOrEqual(maxLength);
    }
  },
);

test.each([200, 400, 403, 503])('status %i is a failed send', async status => {
  expect((await sendToGateway(MESSAGE.text, status)).isAccepted).toBe(false);
});

test('a failed send is logged without the password, the number or the code', async () => {
  await sendToGateway(MESSAGE.text, 403);

  expect(logWarning).toHaveBeenLastCalledWith({
    msg: 'SMS not sent',
    code: 'ERR_BAD_REQUEST',
    status: 403,
  });
});
