import type {INestApplication} from '@nestjs/common';
import cors from 'cors';
import {DataSource} from 'typeorm';
import {startApplication, stopApplication} from '../../server/application';
import {createMeasurer} from '../../server/createMeasurer';
import {createOperatorProgram} from '../../server/operator/operatorProgram';
import {readSettings} from '../../server/settings/settings';
import type {Measurer} from '../../server/vision/measurer';
import {CannedMeasurer} from './cannedMeasurer';
import {
  type DevServices,
  type DevServicesOptions,
  startDevServices,
} from './devServices';

export interface DevServerOptions extends DevServicesOptions {
  /** A CannedMeasurer by default. */
  measurer?: Measurer | 'real';
}

export interface DevServer extends DevServices {
  app: INestApplication;
  dataSource: DataSource;
  /** Resolves to what the command printed. */
  runOperatorCommand: (...commandArguments: string[]) => Promise<string>;
}

/** Starts the real server in this process, on the stand-ins. */
export const startDevServer = async ({
  measurer: measurerOption = new CannedMeasurer(),
  ...servicesOptions
}: DevServerOptions = {}): Promise<DevServer> => {
  const services = await startDevServices(servicesOptions);
  const settings = readSettings(services.environment);
  const measurer =
    measurerOption === 'real' ? createMeasurer(settings) : measurerOption;
  const stopDependencies = async () => {
    await measurer.close();
    await services.stop();
  };
  // The browser preview is on another origin; a phone needs no CORS.
  const allowAnyOrigin = cors({exposedHeaders: '*', maxAge: 600});
  const app = await startApplication(settings, measurer, [
    allowAnyOrigin,
  ]).catch(async error => {
    await stopDependencies();
    throw error;
  });
  const dataSource = app.get(DataSource);
  return {
    ...services,
    app,
    dataSource,
    runOperatorCommand: async (...commandArguments) => {
      const lines: string[] = [];
      await createOperatorProgram({
        dataSource,
        printLine: line => lines.push(line),
      }).parseAsync(commandArguments, {from: 'user'});
      return lines.join('\n');
    },
    stop: async () => {
      await stopApplication(app);
      await stopDependencies();
    },
  };
};
